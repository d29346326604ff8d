import fc from 'fast-check';
import { createFileNamer } from '../../../src/modules/sharing/createFileNamer';

const createApp = (label, versionName = '1.0') => ({
  label,
  versionName,
  versionCode: 7,
  packageName: 'com.example.app',
});

test.each([
  ['AC/DC: Live #1 100%', 'AC DC Live 1 100 1.0'],
  ['../../etc', 'etc 1.0'],
  ['Café 🎵 Radio', 'Café Radio 1.0'],
  ['🎵🎵', 'com.example.app 1.0'],
  ['مواقيت الصلاة', 'مواقيت الصلاة 1.0'],
  ['photo\u202egpj', 'photo gpj 1.0'],
  ['x'.repeat(200), `${'x'.repeat(50)} 1.0`],
])('the label "%s" gives "%s"', (label, expectedName) => {
  expect(createFileNamer()(createApp(label))).toBe(expectedName);
});

test('an app without a version name is named by its version code', () => {
  expect(createFileNamer()(createApp('Tempo', null))).toBe('Tempo 7');
});

test('labels that differ only in case get distinct names', () => {
  expect([createApp('Notes'), createApp('NOTES')].map(createFileNamer())).toEqual([
    'Notes 1.0',
    'NOTES 1.0 (2)',
  ]);
});

test('any labels and versions give distinct names that a file system and a URI accept', () => {
  const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  const property = fc.property(fc.array(fc.tuple(text, text), { maxLength: 10 }), pairs => {
    const apps = [...pairs, ...pairs].map(pair => createApp(...pair));
    const names = apps.map(createFileNamer());

    expect(new Set(names).size).toBe(apps.length);
    for (const name of names) {
      expect(name).toMatch(/^[^./\\:*?"<>|#%][^/\\:*?"<>|#%\p{Cc}\p{Cs}]*$/u);
      expect(Buffer.byteLength(`${name}.apks`)).toBeLessThanOrEqual(255);
    }
  });
  fc.assert(property, { seed: 1 });
});
