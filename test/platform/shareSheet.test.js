import { toFileShareOptions } from '../../src/platform/shareSheet';

test('shares one file as an encoded url', () => {
  expect(toFileShareOptions(['/cache/C# 1.apk'], '*/*')).toEqual({
    url: 'file:///cache/C%23%201.apk',
    type: '*/*',
  });
});

test('shares several files as encoded urls', () => {
  expect(toFileShareOptions(['/cache/50%.apk', '/cache/b.apks'], '*/*')).toEqual({
    urls: ['file:///cache/50%25.apk', 'file:///cache/b.apks'],
    type: '*/*',
  });
});
