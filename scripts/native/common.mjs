import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MAIN_SOURCE_SET = path.join(PROJECT_ROOT, 'android/app/src/main');
export const KOTLIN_SOURCE_ROOT = path.join(MAIN_SOURCE_SET, 'java/app/kitscope');
export const REACT_NATIVE_CLI = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Exits with status 1 when there is a problem. */
export function reportResult(problems, successMessage) {
  if (problems.length > 0) {
    exitWithError(problems.map(problem => `error: ${problem}`).join('\n'));
  }
  console.log(successMessage);
}

/** Returns the empty directory build/native/<name>. */
export function createOutputDirectory(name) {
  const directory = path.join(PROJECT_ROOT, 'build/native', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

export function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith(extension))
    .map(name => path.join(directory, name))
    .sort();
}

/** Returns the exit status and the output. Exits when `command` cannot be started. */
export function captureCommand(command, args) {
  const result = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.error) {
    const reason = result.error.code === 'ENOENT' ? 'it is not on PATH' : result.error.message;
    exitWithError(`Cannot run ${command}: ${reason}. docs/native.md lists the required tools.`);
  }
  return result;
}

/** Returns the standard output. Exits with the command's output when it fails. */
export function runCommand(command, args) {
  const { status, stdout, stderr } = captureCommand(command, args);
  if (status !== 0) {
    exitWithError(`${stdout}${stderr}\n${path.basename(command)} exited with status ${status}.`);
  }
  return stdout;
}
