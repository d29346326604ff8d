import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { useColors } from './ThemeContext';

/** Returns a hook that gives the styles of the current theme, created once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByTheme.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByTheme.set(colors, styles);
    return styles;
  };
}
