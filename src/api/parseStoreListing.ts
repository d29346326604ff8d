import type { StoreListing } from '../services/StoreVersionSource';
import { convertHtmlToText } from './convertHtmlToText';

/** A page holds its data in scripts: `AF_initDataCallback({key: …, data:<JSON>, sideChannel: {}});` */
const BLOCK_START = 'AF_initDataCallback(';
const DATA_START = 'data:';
const DATA_END = ', sideChannel:';
const BLOCK_END = '</script';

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

/** Returns undefined when the block at `blockIndex` is truncated or does not hold JSON. */
function parseBlock(html: string, blockIndex: number): unknown {
  const endIndex = html.indexOf(BLOCK_END, blockIndex);
  if (endIndex === -1) {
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

/** Searches backwards, because the record lies near the end, and parses only candidate blocks. */
function findRecord(html: string, packageName: string): unknown {
  const packageNameField = `["${packageName}"`;
  let searchIndex = html.length;
  while (searchIndex > 0) {
    const fieldIndex = html.lastIndexOf(packageNameField, searchIndex);
    const blockIndex = fieldIndex === -1 ? -1 : html.lastIndexOf(BLOCK_START, fieldIndex);
    if (blockIndex === -1) {
      break;
    }
    const record = readPath(parseBlock(html, blockIndex), RECORD_PATH);
    if (readPath(record, FIELD_PATHS.packageName) === packageName) {
      return record;
    }
    searchIndex = blockIndex;
  }
  throw new Error(`The page holds no record for packageName "${packageName}"`);
}

/**
 * Reads a listing page. Only the record of `packageName` is read, because reviews and related apps
 * on the same page carry other version numbers. Throws when the layout is not recognised.
 */
export function parseStoreListing(html: string, packageName: string): ParsedListing {
  const record = findRecord(html, packageName);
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
