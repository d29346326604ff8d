import type { StoreListing } from '../services/StoreVersionSource';
import { convertHtmlToText } from './convertHtmlToText';

/** A page holds its data in scripts: `AF_initDataCallback({key: …, data:<JSON>, sideChannel: {}});` */
const BLOCK_START = 'AF_initDataCallback(';
const DATA_START = 'data:';
const DATA_END = ', sideChannel:';
const BLOCK_END = '</script';

/** The record usually lies after this fraction of the page, so that part is searched first. */
const TAIL_START_FRACTION = 0.85;

const RECORD_PATH = [1, 2];
const FIELD_PATHS = {
  packageName: [77, 0],
  version: [140, 0, 0, 0],
  releaseNotes: [144, 1, 1],
  updatedAtSeconds: [145, 0, 1, 0],
};

export interface ParsedListing extends StoreListing {
  status: 'found' | 'varies';
}

/** A sparse array ends early, in an object that holds its other elements under `index + 1`. */
function readElement(array: unknown, index: number): unknown {
  if (!Array.isArray(array)) {
    return undefined;
  }
  const lastElement = array[array.length - 1];
  const isSparse = lastElement instanceof Object && !Array.isArray(lastElement);
  return isSparse && index >= array.length - 1 ? lastElement[index + 1] : array[index];
}

function readPath(root: unknown, path: number[]): unknown {
  return path.reduce(readElement, root);
}

/** Returns undefined when no complete block of JSON surrounds `index`. */
function parseEnclosingBlock(html: string, index: number): unknown {
  const blockIndex = html.lastIndexOf(BLOCK_START, index);
  const endIndex = html.indexOf(BLOCK_END, blockIndex);
  if (blockIndex === -1 || endIndex < index) {
    return undefined;
  }
  const block = html.slice(blockIndex, endIndex);
  const json = block.slice(
    block.indexOf(DATA_START) + DATA_START.length,
    block.lastIndexOf(DATA_END),
  );
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Parses only the blocks after `startIndex` that hold `packageName` as the record's field does. */
function findRecord(html: string, packageName: string, startIndex: number): unknown {
  const packageNameField = `["${packageName}"`;
  let fieldIndex = html.indexOf(packageNameField, startIndex);
  while (fieldIndex !== -1) {
    const record = readPath(parseEnclosingBlock(html, fieldIndex), RECORD_PATH);
    if (readPath(record, FIELD_PATHS.packageName) === packageName) {
      return record;
    }
    fieldIndex = html.indexOf(packageNameField, fieldIndex + 1);
  }
  return undefined;
}

/**
 * Reads a listing page. Only the record of `packageName` is read, because reviews and related apps
 * on the same page carry other version numbers. Throws when the layout is not recognised.
 */
export function parseStoreListing(html: string, packageName: string): ParsedListing {
  const tailIndex = Math.floor(html.length * TAIL_START_FRACTION);
  const record = findRecord(html, packageName, tailIndex) ?? findRecord(html, packageName, 0);
  if (!record) {
    throw new Error(`The page holds no record for packageName "${packageName}"`);
  }
  const version = readPath(record, FIELD_PATHS.version) ?? '';
  if (typeof version !== 'string') {
    throw new Error(`The version of packageName "${packageName}" has type ${typeof version}`);
  }
  const updatedAtSeconds = readPath(record, FIELD_PATHS.updatedAtSeconds);
  const notesHtml = readPath(record, FIELD_PATHS.releaseNotes);
  return {
    status: version ? 'found' : 'varies',
    version: version || null,
    updatedAt: typeof updatedAtSeconds === 'number' ? updatedAtSeconds * 1000 : null,
    releaseNotes: (typeof notesHtml === 'string' && convertHtmlToText(notesHtml)) || null,
  };
}

/** The store answers too many requests with a challenge page, which has no data blocks. */
export function isCaptchaPage(html: string): boolean {
  return !html.includes(BLOCK_START) && /captcha|unusual traffic/i.test(html);
}
