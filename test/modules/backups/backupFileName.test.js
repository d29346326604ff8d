import {
  formatBackupFileName,
  isTemporaryFileName,
  parseBackupFileName,
} from '../../../src/modules/backups/backupFileName';

const FIELDS = {
  packageName: 'com.example.field_notes2',
  versionCode: 4_294_967_296,
  createdAt: Date.UTC(2027, 0, 9, 21, 14, 5),
  sha256: '0123456789abcdef',
  isBundle: true,
};
const STEM = 'com.example.field_notes2-4294967296-20270109T211405Z-0123456789abcdef';

test('the name holds the first 16 digits of the hash', () => {
  expect(formatBackupFileName({ ...FIELDS, sha256: FIELDS.sha256.repeat(4) })).toBe(`${STEM}.apks`);
});

test.each([
  `${STEM}.apks`,
  `${STEM} (1).APKS`,
  `Copy of ${STEM}.apks`,
  `${STEM}.apks.zip`,
  `${STEM} - copia.apks`,
])('"%s" keeps every field', fileName => {
  expect(parseBackupFileName(fileName)).toEqual(FIELDS);
});

test('an .apk name is no bundle', () => {
  expect(parseBackupFileName(`${STEM}.apk`).isBundle).toBe(false);
});

test.each(['Field Notes.apk', STEM.slice(0, -1), STEM.replace('0109T', '1309T'), ''])(
  '"%s" has no fields',
  fileName => {
    expect(parseBackupFileName(fileName)).toBeNull();
  },
);

test.each([`${STEM}.apks`, `${STEM}.part`, 'video.part'])('"%s" is not temporary', fileName => {
  expect(isTemporaryFileName(fileName)).toBe(false);
});
