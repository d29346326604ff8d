import { getAppTraffic, summarizeDataUsage } from '../../../src/modules/usage/dataUsage';

const createEntry = (uid, rxBytes, ...packageNames) => ({ uid, packageNames, rxBytes, txBytes: 0 });
const createStats = (uids, rxBytes) => ({
  uids,
  deviceTotal: rxBytes === undefined ? null : { rxBytes, txBytes: 0 },
});
const listRows = stats => summarizeDataUsage(stats).rows.map(row => [row.key, row.totalBytes]);

test('apps are ranked by received plus sent bytes', () => {
  const uploader = { ...createEntry(10_002, 10, 'uploader'), txBytes: 500 };

  expect(listRows(createStats([createEntry(10_001, 300, 'reader'), uploader]))).toEqual([
    ['app:uploader', 510],
    ['app:reader', 300],
  ]);
});

test('a shared UID is one row, counted once', () => {
  const { rows, total } = summarizeDataUsage(createStats([createEntry(10_001, 70, 'b', 'a')]));

  expect(rows).toMatchObject([{ packageNames: ['a', 'b'], totalBytes: 70 }]);
  expect(total.rxBytes).toBe(70);
});

test.each([
  [-5, 'hotspot'],
  [-4, 'removed'],
  [10_123, 'removed'],
  [0, 'system'],
  [1000, 'system'],
  [1_001_000, 'system'],
  [99_001, 'system'],
  [1_010_123, 'otherProfiles'],
])('UID %d without a package belongs to the row "%s"', (uid, owner) => {
  expect(listRows(createStats([createEntry(uid, 5)]))).toEqual([[owner, 5]]);
});

test('all system UIDs form one row', () => {
  const stats = createStats([createEntry(1000, 5, 'android', 'settings'), createEntry(1051, 2)]);

  expect(listRows(stats)).toEqual([['system', 7]]);
});

test('the UIDs of one app in two profiles form one row', () => {
  const stats = createStats([createEntry(10_001, 5, 'a'), createEntry(1_010_001, 2, 'a')]);

  expect(listRows(stats)).toEqual([['app:a', 7]]);
});

test('a UID without traffic has no row', () => {
  expect(listRows(createStats([createEntry(10_001, 0, 'a')], 0))).toEqual([]);
});

test('the remainder to the device total is the last row', () => {
  expect(listRows(createStats([createEntry(10_001, 30, 'a')], 100))).toEqual([
    ['app:a', 30],
    ['remainder', 70],
  ]);
});

test('a VPN that is billed for other apps does not raise the total', () => {
  const stats = createStats([createEntry(10_001, 90, 'a'), createEntry(10_002, 100, 'vpn')], 100);

  expect(summarizeDataUsage(stats)).toMatchObject({
    total: { rxBytes: 100 },
    rows: [{ key: 'app:vpn' }, { key: 'app:a' }],
    isOvercounted: true,
  });
});

test('a small excess over the device total is not reported', () => {
  const stats = createStats([createEntry(10_001, 102, 'a')], 100);

  expect(summarizeDataUsage(stats).isOvercounted).toBe(false);
});

test('the traffic of an app is summed over the networks', () => {
  const mobile = createStats([createEntry(10_001, 5, 'a'), createEntry(10_002, 50, 'b')]);
  const wifi = createStats([createEntry(10_001, 2, 'a')]);

  expect(getAppTraffic([mobile, wifi], 'a')).toEqual({ totalBytes: 7, isShared: false });
});
