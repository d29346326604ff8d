import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnusedApps } from '../../hooks/unusedApps/useUnusedApps';
import { useLocale } from '../../i18n/LocaleContext';
import { SHORTEST_PERIOD_DAYS } from '../../modules/unusedApps/UnusedApp';
import { joinFacts } from '../../utils/joinFacts';
import { LinkRow } from '../ui/MenuRow';
import { RowGroup } from '../ui/RowGroup';

export function InsightCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unusedAppsSummary = useUnusedAppsSummary();
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="broom"
          tone="caution"
          title={t('unusedApps.title')}
          description={unusedAppsSummary}
          onPress={() => navigation.navigate('UnusedApps')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="shield-search"
          tone="positive"
          title={t('permissions.card.title')}
          description={t('permissions.card.message')}
          onPress={() => navigation.navigate('PermissionTypes')}
        />
      </RowGroup>
    </>
  );
}

function useUnusedAppsSummary(): string {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const days = SHORTEST_PERIOD_DAYS;
  const { unusedApps, totalBytes } = useUnusedApps(days);
  if (!unusedApps) {
    return t('unusedApps.cardHint');
  }
  const count = unusedApps.length;
  return count > 0
    ? joinFacts([t('unusedApps.summary', { count, days }), formatBytes(totalBytes)])
    : t('unusedApps.none', { days });
}
