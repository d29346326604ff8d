import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { InstallHost } from '../components/install/InstallHost';
import { TransferHost } from '../components/sharing/TransferHost';
import { ConfirmationHost } from '../components/ui/ConfirmationHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useAppListRefresh } from '../hooks/apps/useAppList';
import { useSetting } from '../hooks/settings/useSetting';
import { useReducedMotion } from '../hooks/ui/useReducedMotion';
import { useUpdateCheckPruning } from '../hooks/updates/useUpdateCheckPruning';
import { AppDetailScreen } from '../screens/apps/AppDetailScreen';
import { DeviceInfoScreen } from '../screens/device/DeviceInfoScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PermissionHoldersScreen } from '../screens/permissions/PermissionHoldersScreen';
import { PermissionTypesScreen } from '../screens/permissions/PermissionTypesScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UnusedAppsScreen } from '../screens/unusedApps/UnusedAppsScreen';
import { DataUsageScreen } from '../screens/usage/DataUsageScreen';
import { ScreenTimeScreen } from '../screens/usage/ScreenTimeScreen';
import { SessionsScreen } from '../screens/usage/SessionsScreen';
import { useColors } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const [isOnboarded] = useSetting('onboarded');
  const colors = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const [stackIndex, setStackIndex] = useState(0);
  useAppListRefresh();
  useUpdateCheckPruning();

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.screen } };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={state => setStackIndex(state?.index ?? 0)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AppDetail" getComponent={() => AppDetailScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="UnusedApps" getComponent={() => UnusedAppsScreen} />
            <Stack.Screen name="PermissionTypes" getComponent={() => PermissionTypesScreen} />
            <Stack.Screen name="PermissionHolders" getComponent={() => PermissionHoldersScreen} />
            <Stack.Screen name="ScreenTime" getComponent={() => ScreenTimeScreen} />
            <Stack.Screen name="Sessions" getComponent={() => SessionsScreen} />
            <Stack.Screen name="DataUsage" getComponent={() => DataUsageScreen} />
            <Stack.Screen name="DeviceInfo" getComponent={() => DeviceInfoScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Navigator>
      <TransferHost />
      <InstallHost />
      <ConfirmationHost />
      <ToastHost isAboveTabBar={isOnboarded && stackIndex === 0} />
    </NavigationContainer>
  );
}
