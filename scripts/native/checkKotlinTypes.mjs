// Type-checks the app's Kotlin without the Android SDK. The errors that the absent libraries cause
// are recorded in kotlinBaseline.json; any other error fails. Pass --update to rewrite that file.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getClasspath } from './classpath.mjs';
import {
  captureCommand,
  createOutputDirectory,
  exitWithError,
  KOTLIN_SOURCE_ROOT,
  PROJECT_ROOT,
  reportResult,
} from './common.mjs';

const BASELINE_URL = new URL('kotlinBaseline.json', import.meta.url);

/** Diagnostics that only follow from an unresolved supertype or an unresolved expression. */
const CASCADING_DIAGNOSTICS = [
  'CANNOT_INFER_PARAMETER_TYPE',
  'ITERATOR_AMBIGUITY',
  'NEW_INFERENCE_NO_INFORMATION_FOR_PARAMETER',
  'NOTHING_TO_OVERRIDE',
];
const UNKNOWN_TYPE_PATTERN = /ERROR CLASS|ERROR TYPE REF|\(of fun </;

function listCompilerErrors() {
  const { status, stderr } = captureCommand('kotlinc', [
    ...[KOTLIN_SOURCE_ROOT, '-classpath', getClasspath(['gson'])],
    ...['-Xrender-internal-diagnostic-names', '-d', createOutputDirectory('kotlin')],
  ]);
  const errors = [...stderr.matchAll(/^(.+\.kt):(\d+):\d+: error: (?:\[(\w+)\] )?(.*)$/gm)].map(
    ([, filePath, line, diagnostic = 'SYNTAX', message]) => ({
      filePath,
      line,
      diagnostic,
      message,
    }),
  );
  if (errors.length === 0) {
    exitWithError(`${stderr}\nkotlinc exited with status ${status} and no diagnostics.`);
  }
  return errors;
}

/** True when `name` is a segment of a library import in the file. */
function isLibraryImport(filePath, name) {
  const source = readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
  return [...source.matchAll(/^import ((?:android|androidx|com\.facebook|com\.swmansion)\..+)$/gm)]
    .flatMap(([, importPath]) => importPath.split('.'))
    .includes(name);
}

/** Returns the error's baseline entry, or null when it needs none. */
function getBaselineEntry({ filePath, diagnostic, message }) {
  const [, name] = message.match(/^Unresolved reference '(.+)'/) ?? [];
  if (name) {
    return isLibraryImport(filePath, name) ? null : name;
  }
  if (CASCADING_DIAGNOSTICS.includes(diagnostic) || UNKNOWN_TYPE_PATTERN.test(message)) {
    return null;
  }
  return `${path.basename(filePath)}: ${message}`;
}

const errors = listCompilerErrors()
  .map(error => ({ ...error, entry: getBaselineEntry(error) }))
  .filter(({ entry }) => entry !== null);

if (process.argv.includes('--update')) {
  const entries = [...new Set(errors.map(({ entry }) => entry))].sort();
  writeFileSync(BASELINE_URL, `${JSON.stringify(entries, null, 2)}\n`);
}

const baseline = JSON.parse(readFileSync(BASELINE_URL, 'utf8'));
const problems = errors
  .filter(({ entry }) => !baseline.includes(entry))
  .map(({ filePath, line, message }) => `${filePath}:${line}: ${message}`);
if (problems.length > 0) {
  console.error('If an error names a new Android API, check it in the reference, then --update.');
}
reportResult(problems, 'kotlinc found no error outside the baseline.');
