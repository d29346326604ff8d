export const settings = {
  title: 'Settings',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  updates: {
    title: 'Updates',
    includeSystem: 'Include system apps',
    includeSystemDescription: 'Checks take longer, and most aren’t in the store',
  },
  storage: { title: 'Storage', backupDirectory: 'Backup folder' },
  access: {
    title: 'Permissions',
    granted: 'Allowed',
    denied: 'Not allowed',
    usage: { title: 'Usage access', description: 'Screen time, data use and unused apps' },
    install: { title: 'Install apps', description: 'Restoring backups and opening packages' },
    packageList: { title: 'App list', description: 'Seeing the apps on this phone' },
  },
  privacy: {
    title: 'Privacy',
    description: 'What Kitscope can do, and why',
    headline: 'Everything stays on your phone',
    message:
      'There is no account, no analytics and no ads. The only thing that ever goes online is an update check, which sends package names to Google Play when you ask for one.',
    permissions: 'Permissions and their reasons',
    reasons: {
      QUERY_ALL_PACKAGES: 'To list your apps, their versions and their permissions.',
      PACKAGE_USAGE_STATS:
        'To show screen time, data use and unused apps. It stays off until you allow it.',
      REQUEST_INSTALL_PACKAGES:
        'To restore a backup or install a package you open. It stays off until you allow it.',
      INTERNET: 'To read store pages during an update check, and for nothing else.',
      ACCESS_NETWORK_STATE: 'To know whether you’re online before an update check.',
      GET_INSTALLED_APPS: 'Some phone makers require it before any app can list the others.',
    },
  },
  about: {
    section: 'Kitscope',
    title: 'About',
    description: 'Version and licences',
    name: 'Kitscope',
    version: 'Version {{version}}',
    licenses: 'Open-source licences',
  },
};
