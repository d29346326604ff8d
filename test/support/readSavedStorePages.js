import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The rows of `expected.json` in `directory`, each with the `html` of its `file`. */
export function readSavedStorePages(directory) {
  const readText = fileName => readFileSync(path.join(directory, fileName), 'utf8');
  return JSON.parse(readText('expected.json')).map(row => ({ ...row, html: readText(row.file) }));
}
