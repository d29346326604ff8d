import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasBackup } from '../../hooks/backups/useHasBackup';
import { useLastCheckedText } from '../../hooks/updates/useLastCheckedText';
import { useUpdateActions } from '../../hooks/updates/useUpdateActions';
import { useUpdateDescription } from '../../hooks/updates/useUpdateDescription';
import { useIsCheckRunning, useUpdateStore } from '../../hooks/updates/useUpdateStore';
import { type AppSummary, getVersionLabel } from '../../modules/apps/AppSummary';
import { createStyleHook, radius, spacing } from '../../theme';
import { AppIcon } from '../apps/AppIcon';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { UpdateStatusText } from './UpdateStatusText';

/** The trailing menu of a row: the app's result, its release notes and its actions. */
export function UpdateMenuSheet({ app, onClose }: { app: AppSummary; onClose(): void }) {
  const { t } = useTranslation();
  const description = useUpdateDescription(app);
  const check = useUpdateStore(state => state.checks.get(app.packageName));
  const subtitle = useLastCheckedText(check?.checkedAt ?? null);
  const isCheckRunning = useIsCheckRunning();
  const actions = useUpdateActions(app);
  const exclusionKind = description.group === 'ignored' ? description.exclusion.kind : null;

  const createPressHandler = (runAction: () => void) => () => {
    onClose();
    runAction();
  };

  return (
    <BottomSheet
      title={app.label}
      subtitle={subtitle}
      leading={<AppIcon packageName={app.packageName} />}
      onClose={onClose}
      footer={
        <Button
          icon="open-in-new"
          label={t('apps.actions.storeName')}
          onPress={createPressHandler(actions.openStorePage)}
        />
      }
    >
      <View style={useStyles().panel}>
        <Column>
          <Text variant="caption">{t(`updates.groups.${description.group}`)}</Text>
          <UpdateStatusText app={app} description={description} />
        </Column>
        {check?.releaseNotes && (
          <Column>
            <Text variant="caption">{t('updates.menu.releaseNotes')}</Text>
            <Text selectable>{check.releaseNotes}</Text>
          </Column>
        )}
      </View>
      <View>
        {description.group === 'available' && (
          <>
            <BackupRow app={app} onPress={createPressHandler(actions.backUpInstalledVersion)} />
            <MenuRow
              icon="debug-step-over"
              title={t('updates.menu.skip', { version: description.storeVersion })}
              description={t('updates.menu.skipHint')}
              onPress={createPressHandler(() => actions.skipVersion(description.storeVersion))}
            />
          </>
        )}
        {exclusionKind && (
          <MenuRow
            icon="eye-outline"
            title={t(`updates.menu.restore.${exclusionKind}`)}
            onPress={createPressHandler(actions.removeExclusion)}
          />
        )}
        {exclusionKind !== 'ignoredApp' && (
          <MenuRow
            icon="eye-off-outline"
            title={t('updates.menu.ignore')}
            description={t('updates.menu.ignoreHint')}
            onPress={createPressHandler(actions.ignoreApp)}
          />
        )}
        {exclusionKind !== 'ignoredApp' && !isCheckRunning && (
          <MenuRow
            icon="refresh"
            title={t('updates.menu.check')}
            onPress={createPressHandler(actions.checkApp)}
          />
        )}
      </View>
    </BottomSheet>
  );
}

/** Offers a backup of the installed version, or says that it exists or cannot be made. */
function BackupRow({ app, onPress }: { app: AppSummary; onPress(): void }) {
  const { t } = useTranslation();
  const hasBackup = useHasBackup();
  const version = getVersionLabel(app);

  if (hasBackup(app)) {
    return (
      <MenuRow
        icon="check"
        tone="positive"
        title={t('updates.menu.backedUp', { version })}
        description={t('updates.menu.downgradeHint')}
      />
    );
  }
  if (!app.isReadable) {
    return (
      <MenuRow
        icon="archive-off-outline"
        tone="subtle"
        title={t('updates.menu.cannotBackUp')}
        description={t(app.isArchived ? 'apps.actions.archived' : 'apps.actions.unreadable')}
      />
    );
  }
  return (
    <MenuRow
      icon="archive-arrow-down-outline"
      title={t('updates.menu.backUp', { version })}
      description={t('updates.menu.downgradeHint')}
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
}));
