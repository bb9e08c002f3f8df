import { nativeModule } from "../../../modules/device-actions/src/native-module";
import type { Apps } from "../apps";

export const apps: Apps = {
  async listLaunchableApps() {
    const labels = new Map<string, string>();
    for (const {
      packageName,
      label,
    } of await nativeModule.listLauncherEntries()) {
      // Opening a package starts the first of its launcher activities.
      if (!labels.has(packageName)) labels.set(packageName, label);
    }
    return [...labels].map(([packageName, label]) => ({ packageName, label }));
  },
  async getIconUri(packageName) {
    const base64 = await nativeModule.getAppIconPngBase64(packageName);
    return base64 === null ? null : `data:image/png;base64,${base64}`;
  },
  isInstalled: (packageName) => nativeModule.isAppLaunchable(packageName),
  openApp: (packageName) => nativeModule.openApp(packageName),
  killBackgroundProcesses: (packageName) =>
    nativeModule.killBackgroundProcesses(packageName),
};
