// Compiles core/ and its tests without Android or React Native on the class path, and runs JUnit.
import path from 'node:path';
import { getClasspath } from './classpath.mjs';
import {
  createOutputDirectory,
  KOTLIN_SOURCE_ROOT,
  listFiles,
  PROJECT_ROOT,
  runCommand,
} from './common.mjs';

const testSourceRoot = path.join(PROJECT_ROOT, 'android/app/src/test/java');
const sampleDirectory = path.join(PROJECT_ROOT, 'test/native/samples');
const libraries = getClasspath(['gson', 'junit4', 'hamcrest']);
const jarPath = path.join(createOutputDirectory('junit'), 'core-test.jar');

runCommand('kotlinc', [
  ...[path.join(KOTLIN_SOURCE_ROOT, 'core'), testSourceRoot],
  ...['-classpath', libraries, '-jvm-target', '17', '-Werror', '-include-runtime', '-d', jarPath],
]);

const testClasses = listFiles(testSourceRoot, 'Test.kt').map(filePath =>
  path.relative(testSourceRoot, filePath).replace(/\.kt$/, '').replaceAll(path.sep, '.'),
);
const classpath = [jarPath, libraries, sampleDirectory].join(path.delimiter);
console.log(runCommand('java', ['-cp', classpath, 'org.junit.runner.JUnitCore', ...testClasses]));
