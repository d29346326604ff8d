export const install = {
  stopped: 'Installation stopped',
  fromFile: 'Install from a file',
  fromFileDescription: 'An .apk, .apks, .xapk or .apkm file, or a .zip sent by Kitscope.',
  skip: 'Skip this app',
  working: {
    reading: 'Reading the file…',
    verifying: 'Checking that the backup is intact…',
    installing: 'Installing. Android will ask you to confirm.',
  },
  confirm: {
    packageName: 'Package',
    installedVersion: 'On this phone',
    warning: 'Only install apps from people you trust.',
    install: 'Install',
  },
  permission: {
    title: 'Allow Kitscope to install apps',
    message:
      'Android asks for this once. Turn on “Allow from this source”, then come back and the install continues.',
    open: 'Open settings',
  },
  downgrade: {
    message:
      'Version {{installedVersion}} is installed, and Android won’t put an older one over it. Uninstall it on the app’s page, then come back and the install continues.',
    warningTitle: 'Uninstalling erases the app’s data',
    warning: 'Sign-ins, messages and settings kept only on this phone can’t be brought back.',
    open: 'Open the app’s page',
  },
  unanswered: {
    title: 'No answer from Android yet',
    message:
      'If you closed its dialog, try again. If you confirmed, a large app can take a few minutes.',
  },
  summary: {
    restored_one: 'App restored',
    restored_other: '{{count, number}} apps restored',
    installed: 'App installed',
    partialTitle: '{{done, number}} of {{total, number}} restored',
  },
};
