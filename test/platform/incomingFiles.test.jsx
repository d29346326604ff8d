import { Linking } from 'react-native';
import { incomingFiles } from '../../src/platform/incomingFiles';

test.each([
  ['content://downloads/1', 'content://downloads/1'],
  ['file:///data/data/app.kitscope/files/mmkv', null],
  [null, null],
])('the launch URL %s gives %s', async (url, expectedUri) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);

  await expect(incomingFiles.getLaunchUri()).resolves.toBe(expectedUri);
});

test('a listener receives only content URIs', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  incomingFiles.subscribe(listener);
  const [, emitUrl] = addEventListener.mock.lastCall;

  emitUrl({ url: 'file:///sdcard/a.apk' });
  emitUrl({ url: 'content://downloads/1' });

  expect(listener.mock.calls).toEqual([['content://downloads/1']]);
});
