import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenStorePage } from '../../hooks/apps/useOpenStorePage';
import { useBackUpApps } from '../../hooks/backups/useBackUpApps';
import { useShareApps } from '../../hooks/sharing/useShareApps';
import { useLayout } from '../../hooks/ui/useLayout';
import { useOpenSystemPage } from '../../hooks/ui/useOpenSystemPage';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { createStyleHook, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Tooltip } from '../ui/Tooltip';
import { Touchable } from '../ui/Touchable';

export function AppActions({ app }: { app: AppSummary }) {
  const { packageName } = app;
  const { t } = useTranslation();
  const styles = useStyles();
  const openSystemPage = useOpenSystemPage();
  const openStorePage = useOpenStorePage(app);
  const shareApps = useShareApps();
  const backUpApps = useBackUpApps();
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);
  const hideTooltip = useCallback(() => setIsTooltipVisible(false), []);
  const blockedReason = t(app.isArchived ? 'apps.actions.archived' : 'apps.actions.unreadable');

  /** An action that needs the package files explains itself when they cannot be read. */
  function getCopyProps(startFlow: (packageNames: string[]) => Promise<boolean>) {
    return app.isReadable
      ? { onPress: () => startFlow([packageName]) }
      : { onPress: () => setIsTooltipVisible(true), blockedReason };
  }

  return (
    <View style={styles.actions}>
      <Action
        icon="storefront-outline"
        label={t('apps.actions.store')}
        accessibleName={t('apps.actions.storeName')}
        onPress={openStorePage}
      />
      <Action icon="share-variant" label={t('apps.actions.share')} {...getCopyProps(shareApps)} />
      <Action
        icon="archive-arrow-down-outline"
        label={t('apps.actions.backUp')}
        {...getCopyProps(backUpApps)}
      />
      <Action
        icon="cog-outline"
        label={t('apps.actions.settings')}
        accessibleName={t('apps.actions.settingsName')}
        onPress={() => openSystemPage(bridge => bridge.openAppSettings(packageName))}
      />
      {isTooltipVisible && <Tooltip text={blockedReason} onHide={hideTooltip} />}
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  accessibleName?: string;
  /** Draws the action as disabled. It stays pressable, so that it can show the reason. */
  blockedReason?: string;
  onPress(): void;
}

function Action({ icon, label, accessibleName, blockedReason, onPress }: ActionProps) {
  const styles = useStyles();
  const { isStacked } = useLayout();
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      accessibilityHint={blockedReason}
      onPress={onPress}
      style={[styles.action, isStacked && styles.wideAction]}
    >
      <View style={[styles.circle, Boolean(blockedReason) && styles.blocked]}>
        <Icon name={icon} tone={blockedReason ? 'subtle' : 'brand'} />
      </View>
      <Text variant="detail" tone={blockedReason ? 'subtle' : 'body'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  action: { width: '25%', alignItems: 'center', gap: spacing.xs },
  wideAction: { width: '50%' },
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  blocked: { opacity: 0.45 },
}));
