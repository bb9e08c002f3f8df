import { cpSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import {
  createTemporaryDirectory,
  findCaptures,
  findExpoProjects,
  findReactNativeProjects,
  getAndroidNames,
  MODULE_SOURCE_SET,
  PROJECT_ROOT,
  readManifest,
  readText,
  readXml,
  runExpoScript,
} from "./project";

const PREBUILD_TIMEOUT_MS = 300_000;
const PREBUILD_INPUTS = ["app.json", "package.json", "modules", "src/assets"];
const INTERNET = "android.permission.INTERNET";

// Prebuild writes android/ and may edit package.json, so it runs in a copy.
const projectCopy = createTemporaryDirectory();
const getSourceSet = (name) => join(projectCopy, "android/app/src", name);
let prebuildOutput;
let application;
let librarySourceSets;

beforeAll(async () => {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, path), join(projectCopy, path), {
      recursive: true,
    });
  }
  symlinkSync(
    join(PROJECT_ROOT, "node_modules"),
    join(projectCopy, "node_modules"),
    "junction"
  );
  const { stdout, stderr } = await runExpoScript(
    "cli",
    ["prebuild", "--platform", "android", "--no-install"],
    projectCopy
  );
  prebuildOutput = stdout + stderr;
  [application] = (await readManifest(getSourceSet("main"))).application;

  const projects = [
    ...(await findExpoProjects()),
    ...(await findReactNativeProjects()),
  ];
  librarySourceSets = projects.map(({ sourceDir }) =>
    join(sourceDir, "src/main")
  );
}, PREBUILD_TIMEOUT_MS);

/** Merges as Gradle does, without the manifests of libraries that come from Maven. */
async function getMergedPermissions(buildType) {
  const sourceSets = [
    getSourceSet(buildType),
    getSourceSet("main"),
    ...librarySourceSets,
  ];
  const manifests = await Promise.all(sourceSets.map(readManifest));
  const elements = manifests.flatMap(
    (manifest) => manifest["uses-permission"] ?? []
  );
  const removedNames = getAndroidNames(
    elements.filter((element) => element.$["tools:node"] === "remove")
  );
  return new Set(
    getAndroidNames(elements).filter((name) => !removedNames.includes(name))
  );
}

test("prebuild reports no configuration warning", () => {
  expect(prebuildOutput).not.toMatch(/»|warning/i);
});

test("the application id is app.onthedot", () => {
  expect(readText(projectCopy, "android/app/build.gradle")).toContain(
    "applicationId 'app.onthedot'"
  );
});

test("AsyncStorage may grow to 32 MB", () => {
  expect(readText(projectCopy, "android/gradle.properties")).toMatch(
    /^AsyncStorage_db_size_in_MB=32$/m
  );
});

test("no config plugin adds a service", () => {
  expect(getAndroidNames(application.service)).toEqual([]);
});

test("a right-to-left system language does not mirror the layout", () => {
  expect(application.$["android:supportsRtl"]).toBe("false");
});

describe("permissions", () => {
  test("a release build has no INTERNET", async () => {
    expect(await getMergedPermissions("release")).not.toContain(INTERNET);
  });

  test("a debug build keeps INTERNET for Metro", async () => {
    expect(await getMergedPermissions("debug")).toContain(INTERNET);
  });

  test("a release build has exactly the permissions of device-actions", async () => {
    const moduleManifest = await readManifest(MODULE_SOURCE_SET);
    const expectedPermissions = new Set(
      getAndroidNames(moduleManifest["uses-permission"])
    );

    expect(await getMergedPermissions("release")).toEqual(expectedPermissions);
  });
});

describe("backup", () => {
  test("is turned off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test.each(["cloud-backup", "device-transfer"])(
    "%s excludes the database and the files",
    async (sectionName) => {
      const resourcePath = application.$["android:dataExtractionRules"].replace(
        "@",
        "res/"
      );
      const rules = await readXml(MODULE_SOURCE_SET, `${resourcePath}.xml`);
      const [section] = rules["data-extraction-rules"][sectionName];

      expect(section.exclude.map((rule) => rule.$.domain)).toEqual(
        expect.arrayContaining(["database", "file"])
      );
    }
  );
});

describe("MainActivity", () => {
  const getAttribute = (name) => application.activity[0].$[`android:${name}`];

  test("is portrait", () => {
    expect(getAttribute("screenOrientation")).toBe("portrait");
  });

  test("receives the keyboard's insets instead of panning", () => {
    expect(getAttribute("windowSoftInputMode")).toBe("adjustResize");
  });

  test("stays behind the lock screen", () => {
    expect(getAttribute("showWhenLocked")).toBeUndefined();
  });
});

describe("theme", () => {
  const readStyles = () =>
    readText(getSourceSet("main"), "res/values/styles.xml");

  async function readColors(sourceSet, qualifiedDirectory) {
    const { resources } = await readXml(
      sourceSet,
      "res",
      qualifiedDirectory,
      "colors.xml"
    );
    return Object.fromEntries(
      resources.color.map((color) => [color.$.name, color._])
    );
  }

  test("follows the system's light or dark setting", () => {
    expect(readStyles()).toContain(
      'name="AppTheme" parent="Theme.AppCompat.DayNight'
    );
  });

  test("uses the colours that device-actions defines", async () => {
    const moduleColors = await readColors(MODULE_SOURCE_SET, "values");

    expect(findCaptures(readStyles(), /@color\/(on_the_dot_\w+)/g)).toEqual(
      Object.keys(moduleColors)
    );
  });

  test.each([
    ["values", "#f4f2ef"],
    ["values-night", "#0a0a0a"],
  ])(
    "%s gives the splash screen and the window the background %s",
    async (qualifiedDirectory, expectedColor) => {
      const appColors = await readColors(
        getSourceSet("main"),
        qualifiedDirectory
      );
      const moduleColors = await readColors(
        MODULE_SOURCE_SET,
        qualifiedDirectory
      );

      expect(appColors.splashscreen_background).toBe(expectedColor);
      expect(moduleColors.on_the_dot_background).toBe(expectedColor);
    }
  );
});
