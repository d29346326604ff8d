// Runs React Native's codegen and compares the abstract Java class with its Kotlin subclass.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createOutputDirectory,
  KOTLIN_SOURCE_ROOT,
  listFiles,
  PROJECT_ROOT,
  reportResult,
  runCommand,
} from './common.mjs';

const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double', void: 'Unit' };
const INHERITED_SIGNATURES = ['initialize(): Unit', 'invalidate(): Unit'];

function generateSpecClass() {
  const { codegenConfig } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package.json')));
  const outputDirectory = createOutputDirectory('codegen');
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runCommand(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ...['--platform', 'android', schemaPath, codegenConfig.jsSrcsDir],
  ]);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    ...['--platform', 'android', '--libraryType', codegenConfig.type],
    ...['--schemaPath', schemaPath, '--outputDir', outputDirectory],
    ...['--libraryName', codegenConfig.name],
    ...['--javaPackageName', codegenConfig.android.javaPackageName],
  ]);
  return readFileSync(listFiles(outputDirectory, 'NativeDeviceBridgeSpec.java')[0], 'utf8');
}

/** Converts a Java type such as `double` or `@Nullable String`. */
function toKotlinType(javaType) {
  const name = javaType.replace('@Nullable ', '');
  return (KOTLIN_TYPES[name] ?? name) + (name === javaType ? '' : '?');
}

function splitParameters(parameterList) {
  return parameterList
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

function listAbstractSignatures(javaSource) {
  return [...javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameterList]) => {
      const types = splitParameters(parameterList).map(parameter =>
        toKotlinType(parameter.replace(/ \w+$/, '')),
      );
      return `${name}(${types.join(', ')}): ${toKotlinType(returnType)}`;
    },
  );
}

function listOverrideSignatures(kotlinSource) {
  return [...kotlinSource.matchAll(/^ +override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/gm)].map(
    ([, name, parameterList, returnType = 'Unit']) => {
      const types = splitParameters(parameterList).map(parameter => parameter.split(': ')[1]);
      return `${name}(${types.join(', ')}): ${returnType}`;
    },
  );
}

function listEmitters(source) {
  return [...new Set(source.match(/\bemitOn\w+/g))];
}

function subtractValues(values, excludedValues) {
  return values.filter(value => !excludedValues.includes(value));
}

const javaSource = generateSpecClass();
const kotlinSource = readFileSync(
  path.join(KOTLIN_SOURCE_ROOT, 'bridge/DeviceBridgeModule.kt'),
  'utf8',
);
const generated = [...listAbstractSignatures(javaSource), ...listEmitters(javaSource)];
const implemented = [...listOverrideSignatures(kotlinSource), ...listEmitters(kotlinSource)];

reportResult(
  [
    ...subtractValues(generated, implemented).map(
      member => `DeviceBridgeModule.kt lacks ${member}`,
    ),
    ...subtractValues(implemented, [...generated, ...INHERITED_SIGNATURES]).map(
      member => `NativeDeviceBridge.ts does not declare ${member}`,
    ),
  ],
  `DeviceBridgeModule.kt implements all ${generated.length} generated methods and events.`,
);
