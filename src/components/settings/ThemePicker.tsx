import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THEMES, useSetting } from '../../hooks/settings/useSetting';
import { useLayout } from '../../hooks/ui/useLayout';
import {
  type Colors,
  createStyleHook,
  DARK_COLORS,
  LIGHT_COLORS,
  radius,
  spacing,
} from '../../theme';
import { useCardStyles } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PREVIEW_PALETTES = {
  system: [LIGHT_COLORS, DARK_COLORS],
  light: [LIGHT_COLORS],
  dark: [DARK_COLORS],
};

export function ThemePicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { card } = useCardStyles();
  const [selectedTheme, setTheme] = useSetting('theme');
  const { isStacked } = useLayout();
  const Options = isStacked ? Column : Row;
  return (
    <Options gap="sm" role="radiogroup" aria-label={t('settings.theme.title')}>
      {THEMES.map(theme => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === selectedTheme}
          onPress={() => setTheme(theme)}
          style={[
            card,
            styles.option,
            !isStacked && styles.column,
            theme === selectedTheme && styles.selected,
          ]}
        >
          <View style={styles.preview}>
            {PREVIEW_PALETTES[theme].map(colors => (
              <PalettePreview key={colors.screen} colors={colors} />
            ))}
          </View>
          <Text variant="value" tone={theme === selectedTheme ? 'brand' : 'body'} isCentered>
            {t(`settings.theme.${theme}`)}
          </Text>
        </Touchable>
      ))}
    </Options>
  );
}

function PalettePreview({ colors }: { colors: Colors }) {
  const styles = useStyles();
  return (
    <View style={[styles.palette, { backgroundColor: colors.screen }]}>
      <View style={[styles.line, styles.shortLine, { backgroundColor: colors.brandFill }]} />
      <View style={[styles.line, { backgroundColor: colors.track }]} />
      <View style={[styles.line, { backgroundColor: colors.track }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  option: { padding: spacing.sm },
  column: { flex: 1 },
  selected: { borderColor: colors.brand, backgroundColor: colors.selectedCard },
  preview: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  palette: { flex: 1, gap: spacing.xs, padding: spacing.sm },
  line: { height: 8, borderRadius: radius.round },
  shortLine: { width: '50%' },
}));
