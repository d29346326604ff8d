import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { getGraphicColor, type Tone, useColors } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'subtle' }: IconProps) {
  const color = getGraphicColor(useColors(), tone);
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
