import { toByteArray } from 'base64-js';
import sampleIcons from './sampleIcons.json';

/** Base64 PNG files by package name: Material Design Icons (Apache 2.0) on a plain colour. */
const ICONS: Record<string, string> = sampleIcons;
const ICON_LIST = Object.values(ICONS);

/** The PNG bytes for `packageName`. A name without its own icon borrows one. */
export function getSampleIcon(packageName: string): Uint8Array {
  const hash = [...packageName].reduce(
    (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973,
    0,
  );
  return toByteArray(ICONS[packageName] ?? ICON_LIST[hash % ICON_LIST.length] ?? '');
}
