export const transferProblems = {
  notInstalled: {
    title: 'App no longer installed',
    message: 'It was uninstalled before Kitscope finished copying it.',
  },
  unreadable: {
    title: 'Protected by Android',
    message: 'Android doesn’t let Kitscope read this app’s files.',
  },
  archived: { title: 'App is archived', message: 'Open it once to download its files again.' },
  updatedMeanwhile: {
    title: 'App was just updated',
    message: 'It changed while Kitscope was copying it. Try again to copy the new version.',
  },
  lowSpace: { title: 'Not enough space', message: 'Free up {{size}} and try again.' },
  noSpace: {
    title: 'Storage is full',
    message: 'The phone ran out of space. Free some up and try again.',
  },
  fileMissing: { title: 'File not found', message: 'It was moved or deleted outside Kitscope.' },
  accessDenied: {
    title: 'No access to the file',
    message:
      'Android refused access. Another app may have replaced or locked the file; if it’s a backup, import it again.',
  },
  corrupted: {
    title: 'Backup corrupted',
    message:
      'The file has changed since it was saved, so Kitscope won’t use it. Delete it and make a new backup.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Android couldn’t finish this. Nothing was lost, so try again.',
  },
  notPackage: {
    title: 'Not an app',
    message:
      'This file doesn’t contain an Android app. Kitscope opens .apk, .apks, .xapk and .apkm files, and the .zip files it sends.',
  },
  damaged: {
    title: 'File is damaged',
    message: 'It’s incomplete or broken, often because a transfer stopped early. Get it again.',
  },
  encrypted: {
    title: 'File is encrypted',
    message: 'Kitscope can’t open encrypted or password-protected files. Get an unencrypted copy.',
  },
  tooManyEntries: {
    title: 'Too many files inside',
    message: 'This archive holds more than {{limit, number}} files, far more than any app needs.',
  },
  variants: {
    title: 'Made for many phones',
    message:
      'This bundletool archive holds alternative versions for different phones. Ask for a universal .apk instead.',
  },
  needsObb: {
    title: 'Needs extra game data',
    message:
      'This app needs OBB files, which Android doesn’t let Kitscope put in place. Install it from its store.',
  },
  noBaseApk: {
    title: 'Not a complete app',
    message: 'Android can’t find the app’s main part in this file. Ask for the whole app.',
  },
  multipleApps: {
    title: 'More than one app inside',
    message: 'Unzip this archive and open each app on its own.',
  },
  shareSheetFailed: {
    title: 'Couldn’t open sharing',
    message: 'Android didn’t open its share menu. Try again.',
  },
  pickerFailed: {
    title: 'Couldn’t open your files',
    message:
      'Android’s file picker didn’t work. Check that the Files app is turned on and try again.',
  },
  grantRefused: {
    title: 'Can’t import from there',
    message:
      'That place only lends its files for a moment. Move them to Documents/Kitscope and import them again.',
  },
  newerInstalled: {
    title: 'A newer version is installed',
    message:
      'Android won’t install an older version over it. Uninstall the app first, which erases its data.',
  },
  differentSigner: {
    title: 'Signed by someone else',
    message:
      'The installed app has a different signature, so Android won’t replace it. If you trust this file, uninstall the app first, which erases its data.',
  },
  conflict: {
    title: 'Clashes with another app',
    message: 'An app on this phone uses the same permission or name. Android can’t have both.',
  },
  wrongProcessor: {
    title: 'Made for another processor',
    message: 'This copy can’t run on this phone. Get the app from its store instead.',
  },
  needsNewerAndroid: {
    title: 'Needs a newer Android',
    message: 'Update this phone, or find an older version of the app.',
  },
  tooOld: {
    title: 'App is too old',
    message: 'This version of Android no longer installs it. Look for a newer version of the app.',
  },
  missingSplit: {
    title: 'Parts are missing',
    message:
      'This app comes in several parts, and the file doesn’t have them all. Ask for the whole app.',
  },
  incompatible: {
    title: 'Doesn’t work on this phone',
    message: 'The app needs something that this phone doesn’t have.',
  },
  blocked: {
    title: 'Install blocked',
    message:
      'A security setting stopped it, such as Auto Blocker or a rule from your work or family. Change it and try again.',
  },
  playProtect: {
    title: 'Stopped by Play Protect',
    message: 'Play Protect refused this app because it may be harmful.',
  },
  developerBlocked: {
    title: 'Developer not verified',
    message: 'Android couldn’t verify who made this app, so it won’t install it.',
  },
  developerCheckOffline: {
    title: 'Android needs a connection',
    message: 'It has to check who made this app. Connect to the internet and try again.',
  },
  vendorBlocked: {
    title: 'This phone refused the install',
    message: 'On Xiaomi phones, turn off “MIUI optimization” in Developer options and try again.',
  },
  timeout: { title: 'Install took too long', message: 'Android stopped waiting. Try again.' },
  cancelled: { title: 'Install cancelled', message: 'Nothing was changed on this phone.' },
  installFailed: {
    title: 'Couldn’t install',
    message: 'Android gave no reason. Restart the phone and try again.',
  },
};
