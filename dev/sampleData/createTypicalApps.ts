import { STORE_PACKAGE_NAME } from '../../src/modules/apps/installers';
import type { InstalledApp, PermissionEntry } from '../../src/services/bridge/packages';
import { OWN_PACKAGE_NAME } from '../standIns/createFakePackages';
import { createRandom, type Random } from './createRandom';
import {
  createSampleApp,
  createSamplePermission,
  createSampleSystemApp,
  DANGEROUS_PERMISSIONS,
  type SampleAppOptions,
} from './createSampleApp';
import { DAY_MS } from './durations';
import { SYSTEM_ROLES, SYSTEM_SUBJECTS, USER_APP_LABELS } from './sampleNames';

const NORMAL_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The apps that differ from a random one, among them every edge case of the list. */
const SPECIAL_APPS: Record<string, Partial<SampleAppOptions>> = {
  'com.example.atlas': {
    versionName: '11.42.0',
    sizeBytes: 182_000_000,
    splitCount: 3,
    permissions: [
      createSamplePermission('ACCESS_FINE_LOCATION'),
      createSamplePermission('ACCESS_COARSE_LOCATION'),
      createSamplePermission('CAMERA', false),
      createSamplePermission('RECORD_AUDIO', false),
      createSamplePermission('SYSTEM_ALERT_WINDOW', false),
      ...NORMAL_PERMISSIONS.slice(0, 5).map(name => createSamplePermission(name)),
      { name: 'com.example.atlas.SYNC_TRIPS', label: null, granted: true, dangerous: false },
    ],
  },
  'com.example.beacon': { versionName: '7.18.2', sizeBytes: 96_400_000, splitCount: 0 },
  'com.example.drift': { versionName: '141.0.3', sizeBytes: 248_000_000, splitCount: 2 },
  'com.example.notes': { versionName: '2.3.9', sizeBytes: 12_800_000, splitCount: 0 },
  'com.example.loop': { versionName: '9.0.64', sizeBytes: 71_200_000, splitCount: 0 },
  'com.example.ledger': { versionName: '4.2.1', installerPackageName: null },
  'com.example.token': { installerPackageName: 'org.example.appshelf' },
  'com.example.quarry': { sizeBytes: 1_940_000_000, splitCount: 4 },
  'com.example.deckhand': { isEnabled: false },
  'com.example.tempo': { versionName: null, installerPackageName: null },
  'com.example.jetway': { isArchived: true, isReadable: false, apkPaths: [], sizeBytes: 0 },
  'com.example.system.carrier.setup': { isEnabled: false },
  'com.example.system.clock.agent': { installedAt: 0, updatedAt: 0 },
};

function createPermissions(random: Random, dangerousRate: number): PermissionEntry[] {
  return [
    ...NORMAL_PERMISSIONS.filter(() => random.getFraction() < 0.6).map(name =>
      createSamplePermission(name),
    ),
    ...DANGEROUS_PERMISSIONS.filter(() => random.getFraction() < dangerousRate).map(name =>
      createSamplePermission(name, random.getFraction() < 0.55),
    ),
  ];
}

function createStoreRelease(random: Random) {
  const [major, minor, patch] = [
    random.getInteger(1, 14),
    random.getInteger(0, 40),
    random.getInteger(0, 9),
  ];
  return {
    versionName: `${major}.${minor}.${patch}`,
    versionCode: major * 100_000 + minor * 1000 + patch,
    updatedAt: Date.now() - random.getInteger(2, 150) * DAY_MS,
    sizeBytes: random.getInteger(4_000_000, 190_000_000),
    installerPackageName: STORE_PACKAGE_NAME,
  };
}

function createUserApp(random: Random, label: string, packageName: string): InstalledApp {
  const release = createStoreRelease(random);
  return createSampleApp({
    ...release,
    label,
    packageName,
    installedAt: release.updatedAt - random.getInteger(0, 700) * DAY_MS,
    splitCount: random.pickItem([0, 0, 2, 3]),
    targetSdk: random.getInteger(33, 36),
    minSdk: random.getInteger(23, 29),
    permissions: createPermissions(random, 0.28),
    ...SPECIAL_APPS[packageName],
  });
}

function createSystemApp(random: Random, subject: string, role: string): InstalledApp {
  const packageName = `com.example.system.${subject}.${role}`.replace('-', '').toLowerCase();
  return createSampleSystemApp({
    label: `${subject} ${role}`,
    packageName,
    sizeBytes: random.getInteger(12_000, 9_000_000),
    isReadable: role !== 'Overlay',
    permissions: role === 'Overlay' ? [] : createPermissions(random, 0.03),
    ...(role === 'Services' && { ...createStoreRelease(random), isUpdatedSystem: true }),
    ...SPECIAL_APPS[packageName],
  });
}

/** 60 user apps, Kitscope among them, and 251 system apps. */
export function createTypicalApps(): InstalledApp[] {
  const random = createRandom(1);
  return [
    ...Object.entries(USER_APP_LABELS).map(([name, label]) => createUserApp(random, label, name)),
    createSampleApp({
      label: 'Kitscope',
      packageName: OWN_PACKAGE_NAME,
      sizeBytes: 24_600_000,
      permissions: ['INTERNET', 'QUERY_ALL_PACKAGES'].map(name => createSamplePermission(name)),
    }),
    createSampleSystemApp({ label: 'Store', packageName: STORE_PACKAGE_NAME, sizeBytes: 68e6 }),
    ...SYSTEM_SUBJECTS.flatMap(subject =>
      SYSTEM_ROLES.map(role => createSystemApp(random, subject, role)),
    ),
  ];
}

/** `appCount` numbered variants of the fictional user apps. */
export function createNumberedApps(appCount: number, seed = 2): InstalledApp[] {
  const random = createRandom(seed);
  const templates = Object.entries(USER_APP_LABELS);
  return Array.from({ length: appCount }, (_, index) => {
    const [packageName, label] = random.pickItem(templates);
    return createUserApp(random, `${label} ${index + 1}`, `${packageName}.v${index + 1}`);
  });
}
