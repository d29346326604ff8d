import fc from 'fast-check';
import { getUpdateStatus } from '../../../src/modules/updates/getUpdateStatus';

test.each([
  ['1.0.9', '1.0.10', 'available'],
  ['1.0', '1.0.2', 'available'],
  ['0.1.24', '0.1.24.1', 'available'],
  ['7.0.70-45', '7.0.70-46', 'available'],
  ['v1.9', '1.10', 'available'],
  ['6.1.20_31181', '6.1.20_31207', 'available'],
  ['2.4.0-dev.4', '2.4.0-dev.11', 'available'],
  ['1.2.0-beta7', '1.2.0-beta10', 'available'],
  ['50598-r-2026-07-13', '50616-r-2026-11-03', 'available'],
  ['B.26.playstore.pixel8.940155965', 'B.27.playstore.pixel8.951200431', 'available'],
  ['1.5.5 (4D91B33C)', '1.6.0', 'available'],
  ['1.90071992547409921', '1.90071992547409922', 'available'],
  ['93.0', '93.0.0', 'upToDate'],
  ['v1.0', '1.0', 'upToDate'],
  ['4.6.61', '4.6.1', 'upToDate'],
  ['2.0', '1.0', 'upToDate'],
  ['1.19.11.1', '1.19.11.01', 'upToDate'],
  ['283.0.0.0.29', '282.0.0.2.119', 'upToDate'],
  ['13.2.1.r958.5f9516b', '13.2.1', 'upToDate'],
  ['0.14.21', 'v0.14.21-beta', 'upToDate'],
  ['23.44.14 (190400-580326705)', '23.44.14 (190408-580326705)', 'upToDate'],
  ['18.5.4.993608717-release-arm64-v8a', '18.5.4.993608717-release-x86_64', 'upToDate'],
  ['STUB', 'STUB', 'upToDate'],
  ['STUB', '2.1', 'unknown'],
  ['', '1.0', 'unknown'],
  ['1.0', '.', 'unknown'],
  ['1.0', 'Varies with device', 'unknown'],
  ['1.2-release', '1.2.1-release', 'available'],
  ['1.2.0-RC1', '1.2.0-rc2', 'available'],
  ['1.2.0-alpha1', '1.2.0-beta2', 'upToDate'],
  ['A.1', 'B.2', 'unknown'],
])('installed %j with store %j is %s', (installedVersion, storeVersion, expected) => {
  expect(getUpdateStatus(installedVersion, storeVersion)).toBe(expected);
});

test('two versions are never each an update of the other', () => {
  const run = fc.constantFrom('0', '1', '2', '10', 'v', 'rc', 'beta', '(3)');
  const version = fc.array(run, { maxLength: 5 }).map(runs => runs.join('.'));

  fc.assert(
    fc.property(version, version, (left, right) => {
      const statuses = [getUpdateStatus(left, right), getUpdateStatus(right, left)];
      expect(statuses).not.toEqual(['available', 'available']);
    }),
  );
});
