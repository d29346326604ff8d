import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../../hooks/settings/useSetting';
import { useServices } from '../../services/ServicesContext';
import { DARK_COLORS, LIGHT_COLORS, ThemeContext } from '../../theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { deviceBridge } = useServices();
  const [theme] = useSetting('theme');
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  // Android resets the bars when its own scheme changes, so `systemScheme` is a dependency too.
  useEffect(() => {
    void deviceBridge.setLightSystemBars(!isDark);
  }, [deviceBridge, isDark, systemScheme]);

  return <ThemeContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>{children}</ThemeContext>;
}
