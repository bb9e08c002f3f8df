export type LaunchableApp = { packageName: string; label: string };

export type Apps = {
  /** Returns the apps that have a launcher entry, in no particular order. */
  listLaunchableApps(): Promise<LaunchableApp[]>;
  /** Returns a URI that `Image` can show, or null for an app that is not installed. */
  getIconUri(packageName: string): Promise<string | null>;
  isInstalled(packageName: string): Promise<boolean>;
  /** Android blocks a background start without an error. */
  openApp(packageName: string): Promise<void>;
  /** Only below API 34, where the app holds the permission for it. */
  killBackgroundProcesses(packageName: string): Promise<void>;
};
