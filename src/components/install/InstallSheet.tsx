import { useInstallFlowStore } from '../../hooks/sharing/useFlowStores';
import { useSheetTools } from '../../hooks/sharing/useSheetTools';
import { useShowToast } from '../../hooks/ui/useOverlays';
import { type InstallStep, isInstallInProgress } from '../../modules/install/InstallStep';
import { getProblemContent, type SheetContent } from '../sharing/sheetContent';
import { BottomSheet } from '../ui/BottomSheet';
import {
  getConfirmContent,
  getDowngradeContent,
  getInstallSummaryContent,
  getPermissionContent,
  getUnansweredContent,
  getWorkingContent,
} from './installStepContent';

export function InstallSheet({ step }: { step: InstallStep }) {
  const closeFlow = useInstallFlowStore(state => state.closeFlow);
  const showToast = useShowToast();
  const tools = useSheetTools(() => {
    closeFlow();
    if (isInstallInProgress(step)) {
      showToast({ kind: 'info', message: tools.t('install.stopped') });
    }
  });

  function getContent(): SheetContent {
    switch (step.name) {
      case 'reading':
      case 'verifying':
      case 'installing':
        return { ...getWorkingContent(step, tools), isBusy: true };
      case 'confirm':
        return getConfirmContent(step, tools);
      case 'permission':
        return getPermissionContent(step, tools);
      case 'downgrade':
        return getDowngradeContent(step, tools);
      case 'unanswered':
        return { ...getUnansweredContent(step, tools), isBusy: true };
      case 'summary':
        return getInstallSummaryContent(step, tools);
      case 'failed':
        return getProblemContent(step.problem, tools);
    }
  }

  return <BottomSheet {...getContent()} contentKey={step.name} onClose={tools.closeSheet} />;
}
