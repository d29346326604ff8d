import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { FloatingBar } from '../components/ui/FloatingBar';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useAppSelectionStore } from '../hooks/apps/useAppSelection';
import { useAnimatedProgress } from '../hooks/ui/useAnimatedProgress';
import { applyOpacity, createStyleHook, durationMs, fonts, radius, spacing } from '../theme';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Apps: 'apps',
  Updates: 'update',
  Backups: 'archive-outline',
  Dashboard: 'view-dashboard-outline',
};

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startSelection = useAppSelectionStore(selection => selection.startSelection);

  const activeRoute = state.routes[state.index];
  const isReplacedBySelectionBar = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;
  if (isReplacedBySelectionBar) {
    return null;
  }

  function openAppSelection() {
    navigation.navigate('Apps');
    startSelection();
  }

  function renderTabs(names: TabName[]) {
    return (
      <View role="tablist" style={styles.tabs}>
        {names.map(name => (
          <Tab
            key={name}
            name={name}
            isActive={name === activeRoute?.name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    );
  }

  return (
    <FloatingBar style={styles.bar}>
      {renderTabs(['Apps', 'Updates'])}
      <Touchable
        aria-label={t('common.tabs.selectApps')}
        onPress={openAppSelection}
        style={styles.centerButton}
      >
        <Icon name="share-variant" size={24} tone="onBrandFill" />
      </Touchable>
      {renderTabs(['Backups', 'Dashboard'])}
    </FloatingBar>
  );
}

function Tab({ name, isActive, onPress }: { name: TabName; isActive: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useAnimatedProgress(isActive, durationMs.short);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.7, 1] });
  const tone = isActive ? 'brand' : 'subtle';
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <View style={styles.iconFrame}>
        <Animated.View style={[styles.pill, { opacity: progress, transform: [{ scale }] }]} />
        <Icon name={TAB_ICONS[name]} tone={tone} />
      </View>
      <Text
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconFrame: { width: 44, height: 28, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.brandFill, 0.2),
  },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  centerButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: radius.round,
    backgroundColor: colors.brandFill,
    boxShadow: `0 6px 14px ${applyOpacity(colors.brandFill, 0.4)}`,
  },
}));
