import { useTranslation } from 'react-i18next';
import { HardwareCards } from '../../components/dashboard/HardwareCards';
import { InsightCards } from '../../components/dashboard/InsightCards';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { UsageCards } from '../../components/usage/UsageCards';
import { useTodayLabel } from '../../hooks/device/useTodayLabel';
import { useRefetchActiveQueries } from '../../hooks/ui/useRefetchActiveQueries';

export function DashboardScreen() {
  const { t } = useTranslation();
  const refetchActiveQueries = useRefetchActiveQueries();
  const today = useTodayLabel();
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
