export const dashboard = {
  title: 'Dashboard',
  memory: 'RAM',
  storage: 'Storage',
  usedOf: 'used of {{total}}',
  coreCount_one: '{{count, number}} core',
  coreCount_other: '{{count, number}} cores',
  androidVersion: 'Android {{version}}',
  failed: 'Android didn’t answer',
  cameras: {
    count_one: '{{count, number}} camera',
    count_other: '{{count, number}} cameras',
    back: '{{resolutions}} back',
    front: '{{resolutions}} front',
    external: '{{resolutions}} external',
    note: 'Resolution apps can access',
  },
};
