// Checks the privacy rules over the app's manifest and those of the autolinked libraries.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  MAIN_SOURCE_SET,
  PROJECT_ROOT,
  REACT_NATIVE_CLI,
  reportResult,
  runCommand,
} from './common.mjs';
import { listElements, readXml } from './xml.mjs';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.PACKAGE_USAGE_STATS',
  'android.permission.QUERY_ALL_PACKAGES',
  'android.permission.REQUEST_INSTALL_PACKAGES',
  'com.android.permission.GET_INSTALLED_APPS',
];
const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const COMPONENT_TAGS = ['activity', 'activity-alias', 'provider', 'receiver', 'service'];
const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:fullBackupContent': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  // React Native's Gradle plugin sets this placeholder to false in release builds.
  'android:usesCleartextTraffic': '${usesCleartextTraffic}',
  // A network security configuration would override usesCleartextTraffic.
  'android:networkSecurityConfig': null,
};
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref'];
const BACKUP_DOMAINS = [
  'external',
  ...STORAGE_DOMAINS.flatMap(domain => [domain, `device_${domain}`]),
];

/** Includes variants such as AndroidManifestNew.xml, among which a library's Gradle file chooses. */
function listReleaseManifests(moduleDirectory) {
  return ['src/main', 'src/release']
    .map(sourceSet => path.join(moduleDirectory, sourceSet))
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory)
        .filter(name => /^AndroidManifest.*\.xml$/.test(name))
        .map(name => path.join(directory, name)),
    );
}

function listLibraryDirectories() {
  const config = JSON.parse(runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']));
  return [
    path.join(config.reactNativePath, 'ReactAndroid'),
    ...Object.values(config.dependencies).flatMap(
      dependency => dependency.platforms.android?.sourceDir ?? [],
    ),
  ];
}

const appManifest = readXml(path.join(MAIN_SOURCE_SET, 'AndroidManifest.xml'));
const manifests = [path.join(PROJECT_ROOT, 'android/app'), ...listLibraryDirectories()]
  .flatMap(listReleaseManifests)
  .map(filePath => ({ source: path.relative(PROJECT_ROOT, filePath), root: readXml(filePath) }));

function getName(element) {
  return element.getAttribute('android:name');
}

function isRemoval(element) {
  return element.getAttribute('tools:node') === 'remove';
}

/** Lists the elements of all manifests, less those that the app's manifest removes. */
function listMergedElements(tagNames) {
  return tagNames.flatMap(tagName => {
    const removedNames = listElements(appManifest, tagName).filter(isRemoval).map(getName);
    return manifests.flatMap(({ source, root }) =>
      listElements(root, tagName)
        .filter(element => !isRemoval(element) && !removedNames.includes(getName(element)))
        .map(element => ({ source, element, name: getName(element) })),
    );
  });
}

function checkPermissions() {
  const permissions = listMergedElements(PERMISSION_TAGS);
  return [
    ...permissions
      .filter(({ name }) => !EXPECTED_PERMISSIONS.includes(name))
      .map(({ source, name }) => `${source} requests ${name}`),
    ...EXPECTED_PERMISSIONS.filter(
      expectedName => !permissions.some(({ name }) => name === expectedName),
    ).map(name => `no manifest requests ${name}`),
  ];
}

function isExported(component) {
  const exported = component.getAttribute('android:exported');
  return exported ? exported !== 'false' : listElements(component, 'intent-filter').length > 0;
}

function checkExportedComponents() {
  const exportedNames = listMergedElements(COMPONENT_TAGS)
    .filter(({ element }) => isExported(element))
    .map(({ name }) => name);
  return exportedNames.join() === '.MainActivity'
    ? []
    : [`only .MainActivity must be exported, found: ${exportedNames.join(', ')}`];
}

/** The app's manifest must set each attribute, and no other manifest may contradict it. */
function checkApplicationAttributes() {
  const [appElement] = listElements(appManifest, 'application');
  const applications = listMergedElements(['application']);
  return Object.entries(EXPECTED_APPLICATION_ATTRIBUTES).flatMap(([attribute, expected]) => [
    ...(expected && !appElement.hasAttribute(attribute) ? [`${attribute} is not set`] : []),
    ...applications
      .filter(({ element }) => ![null, expected].includes(element.getAttribute(attribute)))
      .map(({ source }) => `${source} sets ${attribute}; expected ${expected ?? 'no value'}`),
  ]);
}

function checkExtractionRules() {
  const rules = readXml(path.join(MAIN_SOURCE_SET, 'res/xml/data_extraction_rules.xml'));
  return ['cloud-backup', 'device-transfer'].flatMap(sectionName => {
    const excludedDomains = listElements(rules, sectionName)
      .flatMap(section => listElements(section, 'exclude'))
      .filter(rule => rule.getAttribute('path') === '.')
      .map(rule => rule.getAttribute('domain'));
    return BACKUP_DOMAINS.filter(domain => !excludedDomains.includes(domain)).map(
      domain => `data_extraction_rules.xml does not exclude ${domain} from ${sectionName}`,
    );
  });
}

reportResult(
  [
    ...checkPermissions(),
    ...checkExportedComponents(),
    ...checkApplicationAttributes(),
    ...checkExtractionRules(),
  ],
  `${manifests.length} manifests: ${EXPECTED_PERMISSIONS.length} permissions, one exported ` +
    'activity, no backup, transfer or cleartext traffic.',
);
