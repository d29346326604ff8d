import { useState } from 'react';
import { Image, View } from 'react-native';
import { useAppIconUri } from '../../hooks/apps/useAppIconUri';
import { useColors } from '../../theme';
import { IconTile } from '../ui/IconTile';

const DEFAULT_SIZE = 44;

const getShape = (size: number) => ({ width: size, height: size, borderRadius: size * 0.3 });

interface IconImageProps {
  /** Undefined shows a blank tile while loading; null shows the generic app icon. */
  uri: string | null | undefined;
  size?: number;
}

export function IconImage({ uri, size = DEFAULT_SIZE }: IconImageProps) {
  const { track } = useColors();
  return uri === undefined ? (
    <View style={[getShape(size), { backgroundColor: track }]} />
  ) : (
    <ResolvedIcon uri={uri} size={size} />
  );
}

/** Unmounts while the icon is loaded again, which forgets an earlier failure. */
function ResolvedIcon({ uri, size }: { uri: string | null; size: number }) {
  const [failedUri, setFailedUri] = useState<string>();
  if (uri === null || uri === failedUri) {
    return <IconTile icon="android" tone="subtle" size={size} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={getShape(size)}
    />
  );
}

/** The icon of an installed app, loaded on first display. */
export function AppIcon({ packageName, size }: { packageName: string; size?: number }) {
  return <IconImage uri={useAppIconUri(packageName)} size={size} />;
}
