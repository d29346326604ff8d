import { toFileShareOptions, waitUntilSheetCloses } from '../../src/platform/createShareSheet';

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

describe('waitUntilSheetCloses', () => {
  function createLifecycle() {
    const listeners = new Set();
    return {
      listeners,
      setForeground: isForeground => listeners.forEach(listener => listener(isForeground)),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }

  test('resolves on the return to the foreground when the share result stays pending', async () => {
    const lifecycle = createLifecycle();
    const closing = waitUntilSheetCloses(new Promise(() => {}), lifecycle);

    lifecycle.setForeground(true);

    await expect(closing).resolves.toBeUndefined();
  });

  test('rejects with the share result, also after a move to the background', async () => {
    const lifecycle = createLifecycle();
    const closing = waitUntilSheetCloses(Promise.reject(new Error('not_available')), lifecycle);

    lifecycle.setForeground(false);

    await expect(closing).rejects.toThrow('not_available');
  });

  test('removes its listener when the share result resolves', async () => {
    const lifecycle = createLifecycle();

    await waitUntilSheetCloses(Promise.resolve(), lifecycle);

    expect(lifecycle.listeners.size).toBe(0);
  });
});
