import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetting } from '../../hooks/settings/useSetting';
import { APP_KINDS } from '../../modules/apps/filterApps';
import { spacing } from '../../theme';
import { ChipGroup, ChipScroller } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';
import { ActiveFilterChips, FilterButton } from './AppFilters';
import { SortChip } from './SortChip';

interface AppListControlsProps {
  query: string;
  onChangeQuery(query: string): void;
}

/** The search field and the kind, filter and sort controls of Apps. */
export function AppListControls({ query, onChangeQuery }: AppListControlsProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useSetting('appKind');
  return (
    <Column style={styles.controls}>
      <Row style={styles.search}>
        <Column isFlexible>
          <SearchField label={t('apps.search')} value={query} onChange={onChangeQuery} />
        </Column>
        <FilterButton />
      </Row>
      <ChipScroller>
        <Row style={styles.chips}>
          <ChipGroup
            label={t('apps.kindGroup')}
            options={APP_KINDS.map(value => ({ value, label: t(`apps.kind.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <SortChip />
        </Row>
      </ChipScroller>
      <ActiveFilterChips />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than the chips, and supply part of the spacing.
  controls: { marginBottom: -spacing.xs },
  search: { marginBottom: spacing.xs },
  chips: { flexGrow: 1, justifyContent: 'space-between' },
});
