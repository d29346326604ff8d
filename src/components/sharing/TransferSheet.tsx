import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransferFlowStore } from '../../hooks/sharing/useFlowStores';
import { useSheetTools } from '../../hooks/sharing/useSheetTools';
import { useShowToast } from '../../hooks/ui/useOverlays';
import type { TransferStep } from '../../modules/sharing/TransferStep';
import {
  getBackupSummaryContent,
  getImportSummaryContent,
  getReplaceQuestionContent,
} from '../backups/backupStepContent';
import { BottomSheet } from '../ui/BottomSheet';
import { getProblemContent, type SheetContent } from './sheetContent';
import {
  getProgressContent,
  getShareIncompleteContent,
  getShareReviewContent,
} from './shareStepContent';

export function TransferSheet({ step }: { step: TransferStep }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const closeFlow = useTransferFlowStore(state => state.closeFlow);
  const [includesKitscope, setIncludesKitscope] = useState(false);
  const tools = useSheetTools(() => {
    closeFlow();
    if (step.name === 'progress') {
      showToast({ kind: 'info', message: t(`sharing.progress.${step.operation}.cancelled`) });
    }
  });

  function getContent(): SheetContent {
    switch (step.name) {
      case 'shareReview':
        return getShareReviewContent(step, tools, { includesKitscope, setIncludesKitscope });
      case 'shareIncomplete':
        return getShareIncompleteContent(step, tools);
      case 'replaceQuestion':
        return getReplaceQuestionContent(step, tools);
      case 'progress':
        return { ...getProgressContent(step, tools), isBusy: true };
      case 'backupSummary':
        return getBackupSummaryContent(step, tools);
      case 'importSummary':
        return getImportSummaryContent(step, tools);
      case 'failed':
        return getProblemContent(step.problem, tools);
    }
  }

  return <BottomSheet {...getContent()} contentKey={step.name} onClose={tools.closeSheet} />;
}
