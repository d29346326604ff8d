import { useTranslation } from 'react-i18next';
import {
  useAppSelectionStore,
  useSelectApps,
  useSelectedApps,
} from '../../hooks/apps/useAppSelection';
import { useBackUpApps } from '../../hooks/backups/useBackUpApps';
import { useShareApps } from '../../hooks/sharing/useShareApps';
import { useLocale } from '../../i18n/LocaleContext';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { LARGE_SELECTION_BYTES, MAX_SELECTED_APPS } from '../../modules/apps/selectionLimits';
import { sumBy } from '../../utils/sumBy';
import { SelectionBar, SelectionHeader } from '../ui/SelectionBar';

export function AppSelectionHeader({ visibleApps }: { visibleApps: AppSummary[] }) {
  const { t } = useTranslation();
  const selectedCount = useAppSelectionStore(state => state.packageNames.size);
  const endSelection = useAppSelectionStore(state => state.endSelection);
  const selectApps = useSelectApps();
  return (
    <SelectionHeader
      selectedCount={selectedCount}
      subtitle={t('apps.selection.limit', { limit: MAX_SELECTED_APPS })}
      onSelectAll={() => selectApps(visibleApps.map(app => app.packageName))}
      onExit={endSelection}
    />
  );
}

export function AppSelectionBar() {
  const { t } = useTranslation();
  const { formatByteTotal } = useLocale();
  const apps = useSelectedApps();
  const endSelection = useAppSelectionStore(state => state.endSelection);
  const shareApps = useShareApps();
  const backUpApps = useBackUpApps();

  const totalBytes = sumBy(apps, app => app.sizeBytes);
  const isDisabled = !apps.some(app => app.isReadable);

  function getWarning() {
    if (isDisabled && apps.length > 0) {
      return t('apps.actions.noneReadable');
    }
    return totalBytes > LARGE_SELECTION_BYTES ? t('apps.selection.large') : undefined;
  }

  /** Keeps the selection after a cancel or a failure, so that the user can try again. */
  async function runFlow(startFlow: (packageNames: string[]) => Promise<boolean>) {
    if (await startFlow(apps.map(app => app.packageName))) {
      endSelection();
    }
  }

  return (
    <SelectionBar
      totalSize={formatByteTotal(totalBytes)}
      itemCount={t('common.appCount', { count: apps.length })}
      warning={getWarning()}
      actions={[
        {
          label: t('apps.actions.backUp'),
          icon: 'archive-arrow-down-outline',
          variant: 'secondary',
          isDisabled,
          onPress: () => runFlow(backUpApps),
        },
        {
          label: t('apps.actions.share'),
          icon: 'share-variant',
          variant: 'primary',
          isDisabled,
          onPress: () => runFlow(shareApps),
        },
      ]}
    />
  );
}
