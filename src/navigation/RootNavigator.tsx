import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ConfirmationHost } from '../components/ui/ConfirmationHost';
import { ToastHost } from '../components/ui/ToastHost';
import { useAppListRefresh } from '../hooks/apps/useAppList';
import { useSetting } from '../hooks/settings/useSetting';
import { useReducedMotion } from '../hooks/ui/useReducedMotion';
import { AppDetailScreen } from '../screens/apps/AppDetailScreen';
import { DeviceInfoScreen } from '../screens/device/DeviceInfoScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DataUsageScreen } from '../screens/usage/DataUsageScreen';
import { ScreenTimeScreen } from '../screens/usage/ScreenTimeScreen';
import { SessionsScreen } from '../screens/usage/SessionsScreen';
import { useColors } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { InstallHost } from '../components/install/InstallHost';
import { TransferHost } from '../components/sharing/TransferHost';
import { useUpdateCheckPruning } from '../hooks/updates/useUpdateCheckPruning';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const [isOnboarded] = useSetting('onboarded');
  const colors = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  useAppListRefresh();
  useUpdateCheckPruning();

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.screen } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AppDetail" getComponent={() => AppDetailScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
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
      <ToastHost />
    </NavigationContainer>
  );
}
