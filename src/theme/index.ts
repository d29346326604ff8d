export * from './colors';
export * from './createStyleHook';
export * from './ThemeContext';
export * from './tokens';
