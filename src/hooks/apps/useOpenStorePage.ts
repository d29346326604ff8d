import type { AppSummary } from '../../modules/apps/AppSummary';
import { useOpenSystemPage } from '../ui/useOpenSystemPage';

export function useOpenStorePage({ packageName }: AppSummary) {
  const openSystemPage = useOpenSystemPage();
  return () => openSystemPage(bridge => bridge.openStorePage(packageName));
}
