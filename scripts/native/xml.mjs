import { readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { exitWithError } from './common.mjs';

/** Returns the document's root element. Exits when the file is not well-formed. */
export function readXml(filePath) {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(readFileSync(filePath, 'utf8'), 'text/xml').documentElement;
  } catch (error) {
    return exitWithError(`error: cannot parse ${filePath}: ${error.message}`);
  }
}

export function listElements(parent, tagName) {
  return [...parent.getElementsByTagName(tagName)];
}
