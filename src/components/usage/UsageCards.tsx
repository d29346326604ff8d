import { isAccessDenied } from '../../hooks/usage/UsageState';
import { useNetworkStats } from '../../hooks/usage/useNetworkStats';
import { useScreenTime } from '../../hooks/usage/useScreenTime';
import { DataCard } from './DataCard';
import { LockedUsageTiles } from './LockedUsageTiles';
import { ScreenTimeCard } from './ScreenTimeCard';
import { UsageAccessCard } from './UsageAccessCard';

/** The Dashboard's screen time and data cards, or the grant card in their position. */
export function UsageCards() {
  const screenTime = useScreenTime();
  const mobile = useNetworkStats('mobile', 1);
  const wifi = useNetworkStats('wifi', 1);
  if (isAccessDenied(screenTime, wifi)) {
    return (
      <>
        <UsageAccessCard />
        <LockedUsageTiles />
      </>
    );
  }
  return (
    <>
      <ScreenTimeCard state={screenTime} />
      <DataCard mobile={mobile} wifi={wifi} />
    </>
  );
}
