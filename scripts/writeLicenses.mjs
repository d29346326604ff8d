// Writes the About page's licence list from the packages in the release bundle.
// Run scripts/native/checkBundle.mjs first; it builds the source map that this script reads.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_MAP_PATH = 'build/native/bundle/index.android.bundle.map';
const OUTPUT_PATH = 'src/modules/settings/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const FONT_NOTICE = {
  name: 'Roboto',
  license: 'OFL-1.1',
  text: readFileSync('android/app/src/main/assets/licenses/Roboto.txt', 'utf8'),
};

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

function readNotice(packageDirectory) {
  const { name, license } = readJson(path.join(packageDirectory, 'package.json'));
  const fileName = readdirSync(packageDirectory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readFileSync(path.join(packageDirectory, fileName), 'utf8')
    : `SPDX-License-Identifier: ${license}`;
  return { name, license, text };
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const packageDirectories = new Set(
  readJson(SOURCE_MAP_PATH).sources.flatMap(
    source => source.match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  ),
);
const notices = [FONT_NOTICE, ...[...packageDirectories].map(readNotice)];
const uniqueNotices = [...new Map(notices.map(notice => [notice.name, notice])).values()].sort(
  (left, right) => left.name.localeCompare(right.name, 'en'),
);

const paragraphs = [...new Set(uniqueNotices.flatMap(({ text }) => splitParagraphs(text)))];
const packages = uniqueNotices.map(({ name, license, text }) => ({
  name,
  license,
  paragraphIndexes: splitParagraphs(text).map(paragraph => paragraphs.indexOf(paragraph)),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs }, null, 2)}\n`);
console.log(`Wrote ${packages.length} licences to ${OUTPUT_PATH}`);
