export interface Colors {
  screen: string;
  chip: string;
  field: string;
  card: string;
  outline: string;
  strong: string;
  body: string;
  subtle: string;
  brandFill: string;
  onBrandFill: string;
  brand: string;
  positive: string;
  caution: string;
  critical: string;
  informative: string;
  /** The unfilled part of a progress bar or chart, and skeleton blocks. */
  track: string;
  selectedCard: string;
  floatingBar: string;
  scrim: string;
  topGlow: string;
  bottomGlow: string;
  /** Toasts and tooltips. */
  inverseSurface: string;
  onInverseSurface: string;
  /** Brighter variants for icons and charts, which need 3:1 where text needs 4.5:1. */
  graphics: Partial<Record<Tone, string>>;
}

/** The colours that text, icons and badges can take. */
export type Tone =
  | 'strong'
  | 'body'
  | 'subtle'
  | 'brand'
  | 'positive'
  | 'caution'
  | 'critical'
  | 'informative'
  | 'onBrandFill'
  | 'onInverseSurface';

export const DARK_COLORS: Colors = {
  screen: '#12141F',
  chip: '#171A28',
  field: '#1D2133',
  card: '#222742',
  outline: '#303750',
  strong: '#F8FAFC',
  body: '#CBD5E1',
  subtle: '#94A3B8',
  brandFill: '#7C3AED',
  onBrandFill: '#FFFFFF',
  brand: '#B9A4FC',
  positive: '#34D399',
  caution: '#F59E0B',
  critical: '#FB8A8A',
  informative: '#38BDF8',
  track: '#3A4160',
  selectedCard: '#302A5E',
  floatingBar: '#1D2133',
  scrim: '#05060CB3',
  topGlow: '#10B9812B',
  bottomGlow: '#7C3AED2B',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#1A1C2E',
  graphics: {},
};

export const LIGHT_COLORS: Colors = {
  screen: '#F5F7FA',
  chip: '#FFFFFF',
  field: '#F8FAFC',
  card: '#FFFFFF',
  outline: '#D0D5DD',
  strong: '#1A1C2E',
  body: '#344054',
  subtle: '#5D677B',
  brandFill: '#5B21B6',
  onBrandFill: '#FFFFFF',
  brand: '#5B21B6',
  positive: '#166534',
  caution: '#92400E',
  critical: '#B91C1C',
  informative: '#0369A1',
  track: '#E1E4EA',
  selectedCard: '#EDE6F8',
  floatingBar: '#FFFFFF',
  scrim: '#12141F80',
  topGlow: '#16A34A17',
  bottomGlow: '#5B21B614',
  inverseSurface: '#1A1C2E',
  onInverseSurface: '#F8FAFC',
  graphics: {
    positive: '#15903F',
    caution: '#D06A05',
    critical: '#DC2626',
    informative: '#0284C7',
  },
};

export function getGraphicColor(colors: Colors, tone: Tone): string {
  return colors.graphics[tone] ?? colors[tone];
}

/** Appends `opacity` (0 to 1) to the six-digit hexadecimal `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
