/**
 * Each file in samples/ lists results of the bridge method of the same name. The JUnit
 * tests check that the Kotlin classes serialize to them; this file checks them against the types.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const SAMPLE_DIRECTORY = path.join(__dirname, 'samples');
const SAMPLE_NAMES = readdirSync(SAMPLE_DIRECTORY).map(name => path.basename(name, '.json'));

const RESULT_TYPES_SOURCE = `
  import type { SensorReading } from '../../src/platform/bridgeSubscriptions';
  import type { UsageEventTable } from '../../src/platform/usageEventTable';
  import type { UsageResult } from '../../src/services/bridge/usage';
  import type { DeviceBridge } from '../../src/services/DeviceBridge';
  type MethodResults = { [Name in keyof DeviceBridge]: Awaited<ReturnType<DeviceBridge[Name]>> };
  type Results = Omit<MethodResults, 'usageEvents'> & {
    onSensorReading: SensorReading;
    usageEvents: UsageResult<UsageEventTable>;
  };
`;

function readSample(name) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, `${name}.json`), 'utf8');
}

/** An object literal fails on a missing property and on an excess one. */
function declareSample(name, json) {
  return `export const samples: Results['${name}'][] = ${json};`;
}

const SOURCES = {
  ...Object.fromEntries(SAMPLE_NAMES.map(name => [name, declareSample(name, readSample(name))])),
  renamedField: declareSample(
    'listPackages',
    readSample('listPackages').replace('isEnabled', 'enabled'),
  ),
  unsampledMethods: `
    type Unstructured = boolean | number | string | null | void | Function;
    type Structured = { [Name in keyof Results]: Results[Name] extends Unstructured ? never : Name };
    type Sampled = ${SAMPLE_NAMES.map(name => `'${name}'`).join(' | ')};
    export const unsampled: Record<Exclude<Structured[keyof Results], Sampled>, true> = {};
  `,
};

function getVirtualPath(sourceName) {
  return path.join(__dirname, `${sourceName}.ts`).replaceAll(path.sep, '/');
}

function createProgram() {
  const options = { strict: true, target: ts.ScriptTarget.ES2022, types: [] };
  const files = new Map(
    Object.entries(SOURCES).map(([name, text]) => [
      getVirtualPath(name),
      RESULT_TYPES_SOURCE + text,
    ]),
  );
  const host = ts.createCompilerHost(options);
  host.readFile = fileName => files.get(fileName) ?? ts.sys.readFile(fileName);
  return ts.createProgram([...files.keys()], options, host);
}

const program = createProgram();

function listTypeErrors(sourceName) {
  const sourceFile = program.getSourceFile(getVirtualPath(sourceName));
  return [
    ...program.getSyntacticDiagnostics(sourceFile),
    ...program.getSemanticDiagnostics(sourceFile),
  ].map(diagnostic => ts.flattenDiagnosticMessageText(diagnostic.messageText, '\n'));
}

test.each(SAMPLE_NAMES)('the samples of %s have the declared result type', name => {
  expect(listTypeErrors(name)).toEqual([]);
});

test('every method with a structured result has samples', () => {
  expect(listTypeErrors('unsampledMethods')).toEqual([]);
});

test('a sample with a renamed field is a type error', () => {
  expect(listTypeErrors('renamedField')).toEqual([expect.stringContaining('enabled')]);
});
