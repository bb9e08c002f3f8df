import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { XML } from "expo/config-plugins";

export const PROJECT_ROOT = resolve(__dirname, "../..");
export const MODULE_ROOT = join(PROJECT_ROOT, "modules/device-actions");
export const MODULE_SOURCE_SET = join(MODULE_ROOT, "android/src/main");

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), "utf8");
}

export function readXml(...pathSegments: string[]) {
  return XML.parseXMLAsync(readText(...pathSegments));
}

export async function readManifest(sourceSetDirectory: string) {
  const { manifest } = await readXml(sourceSetDirectory, "AndroidManifest.xml");
  return manifest;
}

/** Returns the `android:name` of each parsed manifest element. */
export function getAndroidNames(elements = []): string[] {
  return elements.map((element) => element.$["android:name"]);
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** The directory is removed after the last test of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), "on-the-dot-"));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a script from `expo/bin` offline, and resolves with its output. */
export function runExpoScript(
  scriptName: "cli" | "autolinking",
  args: string[],
  cwd = PROJECT_ROOT
) {
  const scriptPath = require.resolve(`expo/bin/${scriptName}`);
  return promisify(execFile)(process.execPath, [scriptPath, ...args], {
    cwd,
    env: {
      ...process.env,
      // Jest's "test" would select Babel's test configuration.
      NODE_ENV: undefined,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}

/** Resolves with the Gradle projects of the Expo modules that autolinking finds. */
export async function findExpoProjects() {
  const { modules } = await runAutolinking("resolve");
  return modules.flatMap((module) => module.projects ?? []);
}

/** Resolves with the Android configuration of each autolinked React Native library. */
export async function findReactNativeProjects() {
  const { dependencies } = await runAutolinking("react-native-config");
  return Object.values(dependencies).map(({ name, platforms }) => ({
    name,
    ...platforms.android,
  }));
}

async function runAutolinking(command: string) {
  const { stdout } = await runExpoScript("autolinking", [
    command,
    "--platform",
    "android",
    "--json",
  ]);
  return JSON.parse(stdout);
}
