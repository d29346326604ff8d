export interface PackageFileInfo {
  packageName: string;
  label: string;
  versionName: string | null;
  versionCode: number;
  /** The path of a PNG file in the icon cache. */
  iconPath: string | null;
}

export interface InstallResult {
  /** `PackageInstaller.EXTRA_STATUS`: 0 is success, 1 to 8 are failures. */
  status: number;
  /** `PackageInstaller.EXTRA_STATUS_MESSAGE`, which usually holds an `INSTALL_FAILED_…` token. */
  message: string | null;
  /** Set when developer verification aborted the session: 0 unknown, 1 no network, 2 blocked. */
  developerVerificationFailureReason: number | null;
}

export interface InstallBridge {
  /** Resolves to null when `apkPath` is not a base APK: a split APK, or a damaged file. */
  readPackageFile(apkPath: string): Promise<PackageFileInfo | null>;
  canInstallPackages(): Promise<boolean>;
  /** Android 11 kills the process when the user grants the permission. */
  openInstallPermissionSettings(): Promise<void>;
  /**
   * Installs in one `PackageInstaller` session: the archive entries `entryNames` of the file at
   * `path`, or the file itself when `entryNames` is empty. Rejects with a `FileError` when the
   * file cannot be streamed. Android may send no status after its dialog is dismissed; the promise
   * then stays pending until `cancelInstall`.
   */
  installPackage(path: string, entryNames: string[]): Promise<InstallResult>;
  /** Abandons the open session, if any, and resolves its `installPackage` with status 3. */
  cancelInstall(): Promise<void>;
}
