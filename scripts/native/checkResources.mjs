// Checks that the XML files are well-formed and that each resource and class they name exists.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { KOTLIN_SOURCE_ROOT, listFiles, MAIN_SOURCE_SET, reportResult } from './common.mjs';
import { listElements, readXml } from './xml.mjs';

/** Resources of AppCompat and core-splashscreen, which only Gradle can download. */
const LIBRARY_RESOURCES = [
  /^(dimen|drawable)\/abc_/,
  /^style\/Theme\.AppCompat\.DayNight\.NoActionBar$/,
  /^style\/Theme\.SplashScreen\.IconBackground$/,
];
const DEFAULT_QUALIFIERS = ['', 'anydpi'];

const manifestPath = path.join(MAIN_SOURCE_SET, 'AndroidManifest.xml');
const resourcePaths = listFiles(path.join(MAIN_SOURCE_SET, 'res'), '.xml');

/** A resource that only a qualified directory defines is missing in other configurations. */
function listDefaultResources(filePath) {
  const [type, qualifier = ''] = path.basename(path.dirname(filePath)).split('-');
  if (!DEFAULT_QUALIFIERS.includes(qualifier)) {
    return [];
  }
  if (type !== 'values') {
    return [`${type}/${path.basename(filePath, '.xml')}`];
  }
  return [...readXml(filePath).children].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

function listValues(element) {
  const values = [...element.attributes].map(attribute => attribute.value);
  if (element.tagName === 'style' && element.hasAttribute('parent')) {
    values.push(element.getAttribute('parent').replace(/^(?!@)/, '@style/'));
  }
  return [...values, element.children.length === 0 ? element.textContent.trim() : ''];
}

const definedResources = resourcePaths.flatMap(listDefaultResources);

function isResolved(value) {
  const [, resource] = value.match(/^@(\w+\/.+)$/) ?? [];
  if (resource) {
    return (
      definedResources.includes(resource) ||
      LIBRARY_RESOURCES.some(pattern => pattern.test(resource))
    );
  }
  const [, className] = value.match(/^\.([A-Z]\w+)$/) ?? [];
  return !className || existsSync(path.join(KOTLIN_SOURCE_ROOT, `${className}.kt`));
}

function listUnresolvedReferences(filePath) {
  const root = readXml(filePath);
  return [root, ...listElements(root, '*')]
    .flatMap(listValues)
    .filter(value => !isResolved(value))
    .map(value => `${path.relative(MAIN_SOURCE_SET, filePath)}: ${value} is not defined`);
}

reportResult(
  [manifestPath, ...resourcePaths].flatMap(listUnresolvedReferences),
  `Every reference in the manifest and in ${resourcePaths.length} resource files resolves.`,
);
