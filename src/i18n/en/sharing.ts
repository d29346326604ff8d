import { transferProblems } from './transferProblems';

export const sharing = {
  showAll: 'Show all {{total, number}}',
  review: {
    title_one: 'Share {{count, number}} app',
    title_other: 'Share {{count, number}} apps',
    size: '{{size}} · {{bytes, number}} bytes',
    leftOut: 'Left out',
    bundleNote:
      'Android can’t open an app that comes in several parts. The other phone needs Kitscope to install it.',
    includeKitscope: 'Send Kitscope too',
    addedSize: 'Adds {{size}}',
    bluetoothNote:
      'Bluetooth only takes .zip files. The receiver opens each one with Kitscope, or unzips it and taps the .apk inside.',
    share: 'Share',
    bluetooth: 'Send by Bluetooth',
  },
  incomplete: {
    title: '{{done, number}} of {{total, number}} ready to share',
    noneTitle: 'Nothing could be shared',
  },
  progress: {
    share: { title: 'Preparing to share', cancelled: 'Sharing cancelled' },
    backUp: { title: 'Backing up', cancelled: 'Backup stopped. Finished backups are kept.' },
    import: { title: 'Importing backups', cancelled: 'Import stopped' },
    keepOpen: 'Keep Kitscope open until it’s done',
    waiting: 'Getting ready…',
    total: 'of {{size}}',
    position: '{{number, number}} of {{total, number}}',
  },
  cache: {
    title: 'Clear cache',
    description: 'App icons and shared copies. Copies go by themselves after 24 hours.',
    confirmTitle: 'Clear the cache?',
    confirmMessage:
      'Anything you shared that is still being sent may not arrive. Your backups are kept.',
    confirm: 'Clear',
    cleared: 'Cache cleared',
    partlyCleared: 'Cache cleared, except for files in use',
    failed: 'Couldn’t clear the cache. Try again.',
  },
  problems: transferProblems,
};
