import { StyleSheet, View } from 'react-native';
import { applyOpacity, getGraphicColor, radius, type Tone, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tint of its own colour. */
export function IconTile({ icon, tone = 'brand', size = 44, isRound = false }: IconTileProps) {
  const backgroundColor = applyOpacity(getGraphicColor(useColors(), tone), 0.14);
  const borderRadius = isRound ? radius.round : size * 0.3;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
