import { useTranslation } from 'react-i18next';
import { HardwareCards } from '../../components/dashboard/HardwareCards';
import { InsightCards } from '../../components/dashboard/InsightCards';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { UsageCards } from '../../components/usage/UsageCards';
import { useCurrentTime } from '../../hooks/ui/useCurrentTime';
import { useRefetchActiveQueries } from '../../hooks/ui/useRefetchActiveQueries';
import { useLocale } from '../../i18n/LocaleContext';

export function DashboardScreen() {
  const { t } = useTranslation();
  const refetchActiveQueries = useRefetchActiveQueries();
  const today = useLocale().formatDay(useCurrentTime());
  return (
    <Screen header={<TabHeader title={t('dashboard.title')} subtitle={today} />}>
      <ScreenScrollView testID="dashboard" onRefresh={refetchActiveQueries}>
        <UsageCards />
        <HardwareCards />
        <InsightCards />
      </ScreenScrollView>
    </Screen>
  );
}
