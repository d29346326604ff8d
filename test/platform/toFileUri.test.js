import { fileURLToPath } from 'node:url';
import { toFileUri } from '../../src/platform/toFileUri';

test('encodes each path segment and keeps the separators', () => {
  expect(toFileUri('/cache/My App #1.apk')).toBe('file:///cache/My%20App%20%231.apk');
});

test.each(['100%.apk', '%20.apk', 'a?b.apk', 'C++ & more.apk', 'Notés 📝.apks', 'a@1.png'])(
  'a URI parser recovers the file name %s',
  fileName => {
    const path = `/cache/${fileName}`;

    expect(fileURLToPath(toFileUri(path), { windows: false })).toBe(path);
  },
);
