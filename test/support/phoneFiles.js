export function listBackupPaths({ files }) {
  return files.volume.listPaths(files.fileSystem.directories.backups);
}

/** The files in the cache, without the app icons. */
export function listCacheCopies({ files }) {
  const { cache, iconCache } = files.fileSystem.directories;
  return files.volume.listPaths(cache).filter(path => !path.startsWith(iconCache));
}

export function readInstalledApks({ files, packages }, packageName) {
  return packages.getApp(packageName).apkPaths.map(files.readFile);
}

/** The bytes of the APKs in each installer session so far. */
export function listInstallerSessions({ transfers }) {
  return transfers.installer.sessions.map(apks => apks.map(apk => apk.bytes));
}

export function listSharedNames({ transfers }) {
  return transfers.shareSheet.fileShares.flatMap(share => share.files.map(file => file.name));
}

export function eraseBackupIndex({ storage }) {
  storage
    .listKeys()
    .filter(key => key.startsWith('backups/'))
    .forEach(storage.remove);
}
