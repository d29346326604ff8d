import { FileError, type FileErrorCode } from '../services/FileError';

/**
 * Java reports `errno` only in an exception's message, and throws `FileNotFoundException` for every
 * failed `open`. The message therefore takes precedence over the rejection's code.
 */
const CODES_BY_MESSAGE: [RegExp, FileErrorCode][] = [
  [/No space left on device|Quota exceeded|Failed to allocate \d+ because/i, 'noSpace'],
  [/Permission denied|Permission Denial|Operation not permitted/, 'accessDenied'],
  [/Read-only file system/, 'accessDenied'],
  [/\(File exists\)/, 'exists'],
  [/No such file or directory/, 'notFound'],
];

const CODES_BY_REJECTION_CODE = new Map<unknown, FileErrorCode>([
  // DeviceBridge
  ['notFound', 'notFound'],
  ['accessDenied', 'accessDenied'],
  ['exists', 'exists'],
  ['damaged', 'damaged'],
  // react-native-fs
  ['ENOENT', 'notFound'],
  // react-native-zip-archive
  ['ERR_FILE_NOT_FOUND', 'notFound'],
]);

/** Converts the rejection of a native module. */
export function toFileError(error: unknown): FileError {
  if (error instanceof FileError) {
    return error;
  }
  const { code, message }: { code?: unknown; message?: unknown } = Object(error);
  const description = String(message ?? error);
  const codeFromMessage = CODES_BY_MESSAGE.find(([pattern]) => pattern.test(description))?.[1];
  return new FileError(codeFromMessage ?? CODES_BY_REJECTION_CODE.get(code) ?? 'io', description);
}

/** A rejection handler: `nativeCall().catch(throwFileError)`. */
export function throwFileError(error: unknown): never {
  throw toFileError(error);
}
