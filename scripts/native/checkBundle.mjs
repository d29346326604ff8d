// Builds the release bundle with Metro and hermesc, and checks its contents and size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import Metro from 'metro';
import {
  createOutputDirectory,
  PROJECT_ROOT,
  REACT_NATIVE_CLI,
  reportResult,
  runCommand,
} from './common.mjs';

const TEMPLATE_BYTECODE_BYTES = 1.02e6;
const MAX_BYTECODE_RATIO = 4;
const EXCLUDED_DIRECTORIES = ['dev', 'test', 'bench'];
const DEFERRED_PACKAGES = [
  '@react-native-documents/picker',
  'axios',
  'react-native-share',
  'react-native-zip-archive',
];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const entryPath = path.join(PROJECT_ROOT, 'index.js');
const outputDirectory = createOutputDirectory('bundle');
const bundlePath = path.join(outputDirectory, 'index.android.bundle');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = `${bundlePath}.hbc`;

function isInDirectory(filePath, directory) {
  return filePath.startsWith(path.join(PROJECT_ROOT, directory, path.sep));
}

// The options are those of React Native's Gradle plugin.
function buildBundle() {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', entryPath, '--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath, '--assets-dest', outputDirectory],
  ]);
  const hermescDirectory = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc');
  runCommand(path.join(hermescDirectory, HERMESC_PATHS[process.platform]), [
    ...['-w', '-O', '-output-source-map', '-emit-binary'],
    ...['-out', bytecodePath, bundlePath],
  ]);
}

function findExcludedSources() {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .filter(source => EXCLUDED_DIRECTORIES.some(directory => isInDirectory(source, directory)))
    .map(source => `the release bundle contains ${path.relative(PROJECT_ROOT, source)}`);
}

/** A module that is reachable only through `import()` cannot be evaluated before that call. */
async function findEagerImports() {
  const config = { ...(await Metro.loadConfig({ cwd: PROJECT_ROOT })), reporter: { update() {} } };
  const graph = await Metro.buildGraph(config, {
    entries: [entryPath],
    platform: 'android',
    dev: false,
    minify: false,
  });
  const problems = [];
  const eagerPaths = new Set([entryPath]);
  for (const modulePath of eagerPaths) {
    for (const { absolutePath, data } of graph.dependencies.get(modulePath).dependencies.values()) {
      if (!absolutePath || data.data.asyncType) {
        continue;
      }
      if (DEFERRED_PACKAGES.some(name => isInDirectory(absolutePath, `node_modules/${name}`))) {
        const importer = path.relative(PROJECT_ROOT, modulePath);
        problems.push(`${data.name} is reachable without import(), through ${importer}`);
      } else {
        eagerPaths.add(absolutePath);
      }
    }
  }
  return problems;
}

buildBundle();
const bytecodeBytes = statSync(bytecodePath).size;
const ratio = bytecodeBytes / TEMPLATE_BYTECODE_BYTES;
console.log(
  `Hermes bytecode: ${(bytecodeBytes / 1e6).toFixed(2)} MB, ${ratio.toFixed(2)}x the bare template`,
);

const problems = [...findExcludedSources(), ...(await findEagerImports())];
if (ratio > MAX_BYTECODE_RATIO) {
  problems.push(`the bytecode exceeds ${MAX_BYTECODE_RATIO}x the bare template`);
}
reportResult(problems, `Loaded on first use: ${DEFERRED_PACKAGES.join(', ')}`);
