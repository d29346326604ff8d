import { getVersionLabel } from '../apps/AppSummary';
import type { ShareItem } from './ShareItem';

// At three UTF-8 bytes per character, a name stays below the file system's 255 bytes.
const MAX_LABEL_LENGTH = 50;
const MAX_VERSION_LENGTH = 20;

/** Reserved by FAT or by URIs. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;
/** Control, invisible and text-direction characters, which can disguise an extension, and emoji. */
const UNPRINTABLE_CHARACTERS =
  /[^ -~\u00a0-\uffff]|[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufe0f]/g;

function sanitizeText(text: string, maxLength: number): string {
  return text
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
    .slice(0, maxLength)
    .replace(/[. ]+$/, '');
}

type NamedApp = Pick<ShareItem, 'packageName' | 'label' | 'versionName' | 'versionCode'>;

/** Returns a function that gives each app a distinct, valid file name without an extension. */
export function createFileNamer(): (app: NamedApp) => string {
  const takenNames = new Set<string>();
  return app => {
    const label =
      sanitizeText(app.label, MAX_LABEL_LENGTH) || sanitizeText(app.packageName, MAX_LABEL_LENGTH);
    const version = sanitizeText(getVersionLabel(app), MAX_VERSION_LENGTH) || app.versionCode;
    let name = `${label} ${version}`;
    // The receiver's storage ignores case.
    for (let number = 2; takenNames.has(name.toLowerCase()); number++) {
      name = `${label} ${version} (${number})`;
    }
    takenNames.add(name.toLowerCase());
    return name;
  };
}
