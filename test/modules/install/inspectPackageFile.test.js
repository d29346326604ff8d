import { zipSync } from 'fflate';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { createSampleApks } from '../../../dev/sampleData/sampleApks';
import { toTextContent } from '../../../dev/sampleData/samplePackageFiles';
import { createFakePhone } from '../../../dev/standIns/createFakePhone';
import { toContent } from '../../../dev/standIns/transfers/FileContent';
import { createZip } from '../../../dev/standIns/transfers/zipArchives';
import { inspectPackageFile } from '../../../src/modules/install/inspectPackageFile';
import { toProblem } from '../../../src/modules/sharing/Problem';
import { getTransferContext } from '../../../src/store/transferContext';

const ARCHIVE_PATH = '/data/user/0/app.kitscope/cache/received';
const [BASE, SPLIT] = Object.values(
  createSampleApks(createSampleApp({ label: 'Atlas', splitCount: 1 })),
);
const [OTHER_BASE] = Object.values(createSampleApks(createSampleApp({ label: 'Notes' })));

let phone;

beforeEach(() => {
  phone = createFakePhone();
});

/** Resolves to the inspected file, or to the problem. */
function inspectContent(content, fileName = 'app.zip') {
  phone.files.volume.putFile(ARCHIVE_PATH, content);
  return inspectPackageFile(
    getTransferContext(phone.createServices()),
    ARCHIVE_PATH,
    fileName,
  ).catch(toProblem);
}

function createFillerEntries(entryCount) {
  return Object.fromEntries(
    Array.from({ length: entryCount }, (_, index) => [`res/${index}`, toTextContent('')]),
  );
}

test('a directory that macOS archived again, with compression, is read like the bundle', async () => {
  const bytes = zipSync({
    Atlas: { 'BASE.APK': BASE.bytes, 'split_config.en.apk': SPLIT.bytes },
    __MACOSX: { Atlas: { '._BASE.APK': new Uint8Array(4) } },
  });

  expect(await inspectContent(toContent(bytes))).toMatchObject({
    label: 'Atlas',
    entryNames: ['Atlas/BASE.APK', 'Atlas/split_config.en.apk'],
  });
});

test('the base APK is found by content among entries with any name', async () => {
  expect(await inspectContent(createZip({ 'a.apk': SPLIT, 'b.apk': BASE }))).toMatchObject({
    label: 'Atlas',
  });
});

test('the label comes from the APK, not from the bundle’s metadata', async () => {
  const metadata = toTextContent('{"label": "Your Bank", "name": "Your Bank"}');
  const bundle = createZip({
    'base.apk': BASE,
    'meta.sai_v2.json': metadata,
    'manifest.json': metadata,
  });

  expect(await inspectContent(bundle)).toMatchObject({ label: 'Atlas' });
});

test('an entry name never becomes a path', async () => {
  await inspectContent(createZip({ '../../files/escape.apk': BASE }));

  expect(phone.monitor.getCalls('extractArchiveEntry')).toEqual([
    [
      ARCHIVE_PATH,
      '../../files/escape.apk',
      expect.stringMatching(/\/cache\/temporary\/[\d-]+\/entry\.apk$/),
    ],
  ]);
});

test('bundletool’s universal archive is accepted', async () => {
  const archive = createZip({ 'toc.pb': toTextContent(''), 'universal.apk': OTHER_BASE });

  expect(await inspectContent(archive)).toMatchObject({ entryNames: ['universal.apk'] });
});

test('500 entries are accepted', async () => {
  expect(
    await inspectContent(createZip({ 'base.apk': BASE, ...createFillerEntries(499) })),
  ).toMatchObject({ label: 'Atlas' });
});

test('501 entries are refused before unpacking', async () => {
  const problem = await inspectContent(
    createZip({ 'base.apk': BASE, ...createFillerEntries(500) }),
  );

  expect(problem).toEqual({ code: 'tooManyEntries' });
  expect(phone.monitor.getCalls('extractArchiveEntry')).toEqual([]);
});

test('more unpacked bytes than the free space are refused before unpacking', async () => {
  const bytes = zipSync({ 'base.apk': new Uint8Array(1_000_000) });
  phone.files.volume.setFreeSpace(bytes.length + 400_000);

  expect(await inspectContent(toContent(bytes))).toEqual({
    code: 'lowSpace',
    missingBytes: 600_000,
  });
  expect(phone.monitor.getCalls('extractArchiveEntry')).toEqual([]);
});

test.each([
  ['an empty file', 'notPackage', toTextContent('')],
  ['an archive of photos', 'notPackage', createZip({ 'photo.jpg': toTextContent('JFIF') })],
  ['a lone split APK', 'noBaseApk', SPLIT],
  ['an archive of two apps', 'multipleApps', createZip({ 'a.apk': BASE, 'b.apk': OTHER_BASE })],
  [
    'an .xapk that only names its OBB file',
    'needsObb',
    createZip({
      'base.apk': BASE,
      'manifest.json': toTextContent('\ufeff{"expansions": [{"file": "main.obb"}]}'),
    }),
  ],
])('%s gives the problem %s', async (_, code, content) => {
  expect(await inspectContent(content)).toEqual({ code });
});

test('an .apkm that is no ZIP archive is reported as encrypted', async () => {
  expect(await inspectContent(toTextContent('ciphertext'), 'App (1).APKM')).toEqual({
    code: 'encrypted',
  });
});

test('a changed byte inside the base APK is reported as damage', async () => {
  const bundle = createZip({ 'base.apk': BASE });
  bundle.bytes[500] += 1;

  expect(await inspectContent(bundle)).toEqual({ code: 'damaged' });
});
