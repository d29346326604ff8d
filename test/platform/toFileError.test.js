import { toFileError } from '../../src/platform/toFileError';
import { FileError } from '../../src/services/FileError';

function createRejection(code, message) {
  return Object.assign(new Error(message), { code });
}

test.each([
  ['noSpace', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['noSpace', 'ERR_ZIP', 'java.io.IOException: write failed: EDQUOT (Quota exceeded)'],
  ['noSpace', 'failed', 'java.io.IOException: Failed to allocate 9000 because only 10 allocatable'],
  ['accessDenied', 'ENOENT', "ENOENT: /a.apk: open failed: EACCES (Permission denied), open '/a'"],
  ['accessDenied', 'notFound', '/a.apk: open failed: EPERM (Operation not permitted)'],
  ['accessDenied', 'RNFS', 'Permission Denial: opening provider requires a grant'],
  ['accessDenied', 'accessDenied', 'java.lang.SecurityException'],
  ['exists', 'ENOENT', 'ENOENT: open failed: EEXIST (File exists)'],
  ['exists', 'exists', 'java.nio.file.FileAlreadyExistsException: /a.apk'],
  ['notFound', 'ENOENT', "ENOENT: no such file or directory, open '/a.apk'"],
  ['notFound', 'ERR_FILE_NOT_FOUND', 'File or folder does not exist'],
  ['notFound', 'notFound', 'java.nio.file.NoSuchFileException: /a.apk'],
  ['damaged', 'damaged', 'java.util.zip.ZipException: invalid block type'],
  ['io', 'RNFS', 'read failed: EIO (I/O error)'],
])('gives %s for code %s and message "%s"', (expectedCode, code, message) => {
  const error = toFileError(createRejection(code, message));

  expect(error).toBeInstanceOf(FileError);
  expect(error).toMatchObject({ code: expectedCode, message });
});

test('gives io for a rejection that is not an object', () => {
  expect(toFileError(undefined)).toMatchObject({ code: 'io', message: 'undefined' });
});

test('returns a FileError unchanged', () => {
  const error = new FileError('noSpace', 'Permission denied');

  expect(toFileError(error)).toBe(error);
});
