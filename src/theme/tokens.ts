export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { button: 12, field: 16, card: 20, sheet: 24, round: 999 } as const;

/** Android selects a font asset by file name, so each weight is its own family. */
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  extraBold: 'Roboto-ExtraBold',
} as const;

export const layout = {
  minTouchTarget: 48,
  maxContentWidth: 860,
  /** The tab bar and the selection bar, which takes its position. */
  floatingBarHeight: 68,
  /** Floating bars, toasts and onboarding. */
  maxPanelWidth: 560,
} as const;

export const durationMs = { short: 180, medium: 260, long: 360 } as const;

export const FLOATING_SHADOW = '0 8px 20px rgba(11, 16, 32, 0.24)';
