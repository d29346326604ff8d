import { strToU8 } from 'fflate';
import type { InstalledApp } from '../../src/services/bridge/packages';
import { type FileContent, toContent, truncateContent } from '../standIns/transfers/FileContent';
import { createZip } from '../standIns/transfers/zipArchives';
import { createSampleApks } from './sampleApks';

const CENTRAL_HEADER_FLAGS_OFFSET = 8;

export const toTextContent = (text: string) => toContent(strToU8(text));

/** Sets the "encrypted" flag of the first entry, in its local header and in the central directory. */
function markAsEncrypted(archive: FileContent): FileContent {
  const bytes = archive.bytes.slice();
  const directoryOffset = new DataView(bytes.buffer).getUint32(bytes.length - 6, true);
  bytes[6] = 1;
  bytes[directoryOffset + CENTRAL_HEADER_FLAGS_OFFSET] = 1;
  return { ...archive, bytes };
}

/** The files in which people receive `app`, which must have splits, by format or by defect. */
export function createSamplePackageFiles(app: InstalledApp) {
  const apks = createSampleApks(app);
  const { 'base.apk': base = toTextContent(''), ...splits } = apks;
  const bundle = createZip(apks);
  const xapkEntries = {
    'manifest.json': toTextContent(JSON.stringify({ package_name: app.packageName })),
    ...Object.fromEntries(
      Object.entries(splits).map(([name, apk]) => [name.replace('split_', ''), apk]),
    ),
    [`${app.packageName}.apk`]: base,
  };
  const extraEntries = Array.from({ length: 500 }, (_, index) => [
    `${index}.txt`,
    toTextContent(''),
  ]);
  return {
    apks: bundle,
    xapk: createZip(xapkEntries),
    apkm: createZip({ 'info.json': toTextContent('{"versioncode": "1"}'), ...apks }),
    notPackage: toTextContent('%PDF-1.7'),
    truncated: truncateContent(bundle, Math.floor(bundle.sizeBytes / 2)),
    encrypted: markAsEncrypted(bundle),
    variants: createZip({
      'toc.pb': toTextContent(''),
      'splits/base-master.apk': base,
      'standalones/standalone-x86.apk': base,
    }),
    needsObb: createZip({
      ...xapkEntries,
      [`Android/obb/${app.packageName}/main.1.obb`]: toTextContent('levels'),
    }),
    splitsOnly: createZip(splits),
    tooManyEntries: createZip({ ...apks, ...Object.fromEntries(extraEntries) }),
  };
}
