import type { Apps, LaunchableApp } from "@/platform/apps";
import type { LogEvent } from "./emitter";

export type FakeApp = LaunchableApp & { iconUri?: string };

export type FakeApps = Apps & {
  installedApps: FakeApp[];
  openedPackageNames: string[];
  killedPackageNames: string[];
};

export function createFakeApps(logEvent: LogEvent): FakeApps {
  function findApp(packageName: string): FakeApp | undefined {
    return apps.installedApps.find((app) => app.packageName === packageName);
  }

  const apps: FakeApps = {
    installedApps: [],
    openedPackageNames: [],
    killedPackageNames: [],
    listLaunchableApps: async () =>
      apps.installedApps.map(({ packageName, label }) => ({
        packageName,
        label,
      })),
    getIconUri: async (packageName) => findApp(packageName)?.iconUri ?? null,
    isInstalled: async (packageName) => findApp(packageName) !== undefined,
    async openApp(packageName) {
      apps.openedPackageNames.push(packageName);
      logEvent(`${findApp(packageName)?.label} opened`);
    },
    async killBackgroundProcesses(packageName) {
      apps.killedPackageNames.push(packageName);
      logEvent(`Background processes of ${findApp(packageName)?.label} ended`);
    },
  };
  return apps;
}
