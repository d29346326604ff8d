import { gzipSync, inflateSync, strFromU8, zipSync } from 'fflate';
import type { ArchiveListing } from '../../../src/services/bridge/files';
import { FileError } from '../../../src/services/FileError';
import { sumBy } from '../../../src/utils/sumBy';
import type { FileContent } from './FileContent';

export const APK_MANIFEST_NAME = 'AndroidManifest.xml';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const ENTRY_TIME = new Date(2020, 0, 1);

/** Stores `entries` without compression. Equal entries give equal bytes. */
export function createZip(entries: Record<string, FileContent>): FileContent {
  const mapEntries = <Value>(getValue: (entry: FileContent) => Value) =>
    Object.fromEntries(Object.entries(entries).map(([name, entry]) => [name, getValue(entry)]));
  const bytes = zipSync(
    mapEntries(entry => entry.bytes),
    { level: 0, mtime: ENTRY_TIME },
  );
  const virtualBytes = sumBy(Object.values(entries), entry => entry.sizeBytes - entry.bytes.length);
  return {
    bytes,
    sizeBytes: bytes.length + virtualBytes,
    entrySizes: mapEntries(entry => entry.sizeBytes),
  };
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** fflate exposes neither the flags nor the CRC of an entry. Returns null for a cut-off archive. */
function readCentralDirectory({ bytes, entrySizes }: FileContent) {
  const view = createView(bytes);
  const read16 = (offset: number) => view.getUint16(offset, true);
  const read32 = (offset: number) => view.getUint32(offset, true);
  const endOffset = bytes.length - END_RECORD_BYTES;
  if (endOffset < 0 || read32(endOffset) !== END_RECORD_SIGNATURE) {
    return null;
  }

  let offset = read32(endOffset + 16);
  return Array.from({ length: read16(endOffset + 10) }, () => {
    const nameEnd = offset + 46 + read16(offset + 28);
    const name = strFromU8(bytes.subarray(offset + 46, nameEnd));
    const headerOffset = read32(offset + 42);
    const dataOffset = headerOffset + 30 + read16(headerOffset + 26) + read16(headerOffset + 28);
    const entry = {
      name,
      sizeBytes: entrySizes?.[name] ?? read32(offset + 24),
      isEncrypted: read16(offset + 8) % 2 === 1,
      isDeflated: read16(offset + 10) === 8,
      crc: read32(offset + 16),
      data: bytes.slice(dataOffset, dataOffset + read32(offset + 20)),
    };
    offset = nameEnd + read16(offset + 30) + read16(offset + 32);
    return entry;
  });
}

/** A gzip stream ends with the CRC-32 and the length of its data. */
function computeCrc(bytes: Uint8Array): number {
  const stream = gzipSync(bytes, { level: 0 });
  return createView(stream).getUint32(stream.length - 8, true);
}

export function listZipEntries(archive: FileContent, maxEntryCount: number): ArchiveListing {
  const signature = archive.bytes.length < 4 ? 0 : createView(archive.bytes).getUint32(0, true);
  if (signature !== LOCAL_HEADER_SIGNATURE && signature !== END_RECORD_SIGNATURE) {
    return { status: 'notArchive' };
  }
  const records = readCentralDirectory(archive);
  if (!records) {
    return { status: 'damaged' };
  }
  if (records.some(record => record.isEncrypted)) {
    return { status: 'encrypted' };
  }
  const manifest = records.find(record => record.name === APK_MANIFEST_NAME);
  if (!manifest && records.length > maxEntryCount) {
    return { status: 'tooManyEntries', entryCount: records.length };
  }
  const files = manifest ? [manifest] : records.filter(record => !record.name.endsWith('/'));
  return { status: 'ok', entries: files.map(({ name, sizeBytes }) => ({ name, sizeBytes })) };
}

export function readZipEntry(archive: FileContent, entryName: string): FileContent {
  const record = readCentralDirectory(archive)?.find(({ name }) => name === entryName);
  if (!record) {
    throw new FileError('notFound', `The archive has no entry named ${entryName}`);
  }
  const bytes = record.isDeflated ? inflateSync(record.data) : record.data;
  if (computeCrc(bytes) !== record.crc) {
    throw new FileError('damaged', `Entry ${entryName} differs from its declared CRC`);
  }
  return { bytes, sizeBytes: record.sizeBytes };
}
