import { toPickedDocument } from '../../src/platform/documentPicker';

const RESPONSE = { uri: 'content://documents/1', name: 'notes.apk', size: 20 };

test.each([{}, { bookmarkStatus: 'success' }])('converts a response with %j', grantFields => {
  expect(toPickedDocument({ ...RESPONSE, ...grantFields })).toEqual({
    uri: 'content://documents/1',
    name: 'notes.apk',
    sizeBytes: 20,
  });
});

test('throws accessDenied when the grant was not persisted', () => {
  const response = { ...RESPONSE, bookmarkStatus: 'error', bookmarkError: 'No persistable grant' };

  expect(() => toPickedDocument(response)).toThrow(
    expect.objectContaining({ name: 'FileError', code: 'accessDenied' }),
  );
});
