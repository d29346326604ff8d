import { parse } from 'papaparse';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { summarizeApp } from '../../../src/modules/apps/AppSummary';
import { createAppListCsv, CSV_COLUMNS } from '../../../src/modules/apps/createAppListCsv';

function createCsv(appFields, usesDecimalComma = false) {
  const app = summarizeApp(createSampleApp({ label: 'Atlas', ...appFields }));
  return createAppListCsv([app], {
    headings: [...CSV_COLUMNS],
    yesText: 'Yes',
    noText: 'No',
    usesDecimalComma,
  });
}

function parseFirstRow(appFields) {
  return parse(createCsv(appFields), { header: true, delimiter: ',' }).data[0];
}

test('a row holds each column of the app', () => {
  const time = new Date(2026, 2, 12, 12).getTime();

  expect(parseFirstRow({ installedAt: time, updatedAt: time })).toEqual({
    label: 'Atlas',
    packageName: 'com.example.atlas',
    versionName: '1.0.0',
    versionCode: '1',
    sizeBytes: '12000',
    installedAt: '2026-03-12',
    updatedAt: '2026-03-12',
    installerPackageName: 'com.android.vending',
    permissionCount: '0',
    isSystem: 'No',
    isEnabled: 'Yes',
  });
});

test('the file starts with a byte order mark', () => {
  expect(createCsv({})[0]).toBe('\uFEFF');
});

test.each(['Café, "Bar"', 'Two\nlines', 'مواقيت; 🎵'])('the label %j survives parsing', label => {
  expect(parseFirstRow({ label }).label).toBe(label);
});

test.each(['=SUM(A1)', '+1', '-2', '@home', '=1\n+2', '007'])('the label %j stays text', label => {
  expect(parseFirstRow({ label }).label).toBe(`'${label}`);
});

test('the version "1.10" stays text, so that it is not read as 1.1', () => {
  expect(parseFirstRow({ versionName: '1.10' }).versionName).toBe("'1.10");
});

test('a placeholder date is left empty', () => {
  expect(parseFirstRow({ installedAt: 0 }).installedAt).toBe('');
});

test('a locale with a decimal comma gets semicolons between fields', () => {
  expect(createCsv({}, true)).toContain('Atlas;com.example.atlas;');
});
