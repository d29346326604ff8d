import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { fonts, type Tone, useColors } from '../../theme';

export type TextVariant = keyof typeof variantStyles;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  body: 'body',
  detail: 'subtle',
  caption: 'subtle',
};

export function Text({ variant = 'body', tone, isCentered, style, ...props }: TextProps) {
  const color = useColors()[tone ?? DEFAULT_TONES[variant] ?? 'strong'];
  return (
    <NativeText
      {...props}
      style={[variantStyles[variant], isCentered ? styles.centered : styles.left, { color }, style]}
    />
  );
}

const variantStyles = StyleSheet.create({
  figure: {
    fontFamily: fonts.extraBold,
    fontSize: 36,
    lineHeight: 44,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  value: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  // Explicit, so that a right-to-left label lines up with the text below it.
  left: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
