export const backups = {
  title: 'Backups',
  // The zero-width space lets large text wrap after the slash.
  directory: 'Documents/\u200bKitscope',
  search: 'Search backups',
  noResults: 'No backups to show',
  storageUsed: 'Storage used',
  count_one: '{{count, number}} backup',
  count_other: '{{count, number}} backups',
  freeSpace: '{{size}} free',
  openFiles: 'Import or install',
  missingNote:
    'This file was moved, renamed or deleted outside Kitscope. If you still have it, use Import backups.',
  badge: {
    missing: 'Missing',
    corrupted: 'Corrupted',
    unverified: 'Unverified',
    notInstalled: 'Not installed',
    installed: 'Installed',
  },
  actions: { restore: 'Restore', share: 'Share', delete: 'Delete', remove: 'Remove from list' },
  empty: {
    title: 'No backups yet',
    message:
      'Back up an app to reinstall it later, even offline. Reinstalled Kitscope? Import your earlier backups.',
    goToApps: 'Go to Apps',
  },
  failed: {
    title: 'Couldn’t check your backups',
    message: 'Android didn’t let Kitscope read Documents/Kitscope.',
    cachedMessage: 'Android didn’t let Kitscope read the folder. This is the last list it saw.',
  },
  replace: {
    title_one: 'Replace the backup?',
    title_other: 'Replace {{count, number}} backups?',
    message_one:
      'This version already has a backup. The old one is deleted once the new one is safe.',
    message_other:
      'These versions already have backups. Each old backup is deleted once its new one is safe.',
    corrupted_one: 'The backup of {{labels}} is corrupted and can’t be restored.',
    corrupted_other: 'These backups are corrupted and can’t be restored: {{labels}}.',
    confirm: 'Replace',
    skip: 'Back up only the others',
  },
  summary: {
    title_one: 'Backup saved',
    title_other: '{{count, number}} backups saved',
    partialTitle: '{{done, number}} of {{total, number}} backed up',
    noDataNote:
      'A backup holds the app, not its data. Sign-ins, messages and settings aren’t included.',
  },
  delete: {
    title_one: 'Delete this backup?',
    title_other: 'Delete {{count, number}} backups?',
    message_one: 'The backup of {{app}} is deleted for good. An installed app isn’t affected.',
    message_other: 'The files are deleted for good. Installed apps aren’t affected.',
    done_one: 'Backup deleted',
    done_other: '{{count, number}} backups deleted',
    removed_one: 'Removed from the list',
    removed_other: '{{count, number}} removed from the list',
    failed_one: 'Android didn’t let Kitscope delete {{count, number}} backup. Try the Files app.',
    failed_other:
      'Android didn’t let Kitscope delete {{count, number}} backups. Try the Files app.',
  },
  import: {
    action: 'Import backups',
    description:
      'After reinstalling Kitscope, pick your files in Documents/Kitscope. They stay where they are.',
    doneTitle: 'Import finished',
    partialTitle: '{{done, number}} of {{total, number}} imported',
    alreadyListed: 'Already in your backups',
    addedUnverified:
      'Unverified: this file was renamed, so Kitscope can’t tell whether it changed before it was imported.',
  },
  detail: {
    version: 'Version {{version}}',
    downgradeNote:
      'Going back to an older version means uninstalling the app first, which erases its data.',
  },
};
