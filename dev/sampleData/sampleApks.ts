import { strFromU8, strToU8 } from 'fflate';
import type { InstalledApp } from '../../src/services/bridge/packages';
import { type FileContent, getFileName, toContent } from '../standIns/transfers/FileContent';
import { APK_MANIFEST_NAME, createZip, readZipEntry } from '../standIns/transfers/zipArchives';

/** A larger APK holds this many bytes and reports the rest as a virtual length. */
const MAX_REAL_BYTES = 32_000;

/** A sample APK declares this as JSON in place of Android's binary manifest. */
export interface SampleManifest extends Pick<
  InstalledApp,
  'packageName' | 'label' | 'versionName' | 'versionCode'
> {
  /** 0 for the base APK. */
  splitIndex: number;
  splitCount: number;
}

function createApk(manifest: SampleManifest, sizeBytes: number): FileContent {
  const createWithCode = (byteCount: number) =>
    createZip({
      [APK_MANIFEST_NAME]: toContent(strToU8(JSON.stringify(manifest))),
      'classes.dex': toContent(new Uint8Array(byteCount).map((_, index) => index * 31)),
    });
  const codeBytes = Math.min(sizeBytes, MAX_REAL_BYTES) - createWithCode(0).sizeBytes;
  return { bytes: createWithCode(Math.max(codeBytes, 0)).bytes, sizeBytes };
}

/** The APK files of `app` by file name. Their sizes add up to `app.sizeBytes`. */
export function createSampleApks(app: InstalledApp): Record<string, FileContent> {
  const { packageName, label, versionName, versionCode } = app;
  const splitCount = app.apkPaths.length - 1;
  const splitBytes = Math.floor(app.sizeBytes / 8);
  return Object.fromEntries(
    app.apkPaths.map((path, splitIndex) => [
      getFileName(path),
      createApk(
        { packageName, label, versionName, versionCode, splitIndex, splitCount },
        splitIndex === 0 ? app.sizeBytes - splitCount * splitBytes : splitBytes,
      ),
    ]),
  );
}

/** Returns null when `apk` is damaged or is not an APK. */
export function readSampleManifest(apk: FileContent): SampleManifest | null {
  try {
    return JSON.parse(strFromU8(readZipEntry(apk, APK_MANIFEST_NAME).bytes));
  } catch {
    return null;
  }
}
