import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/settings/useSetting';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoMatchingAppsProps {
  query: string;
  onClearQuery(): void;
}

/** Offers to undo whichever of the filters, the kind and the query can be hiding apps. */
export function NoMatchingApps({ query, onClearQuery }: NoMatchingAppsProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useSetting('appKind');
  const [filters, setFilters] = useSetting('appFilters');
  const message = query ? t('apps.empty.searchMessage', { query }) : t('apps.empty.filterMessage');

  function getNextStep() {
    if (filters.length > 0) {
      return { label: t('apps.filter.clear'), onPress: () => setFilters([]) };
    }
    if (kind !== 'all') {
      return { label: t('apps.empty.showAll'), onPress: () => setKind('all') };
    }
    return { label: t('common.clearSearch'), onPress: onClearQuery };
  }

  return (
    <EmptyState icon="magnify-close" title={t('apps.empty.title')} message={message}>
      <Button variant="secondary" {...getNextStep()} />
    </EmptyState>
  );
}
