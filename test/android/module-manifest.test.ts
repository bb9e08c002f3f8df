import { readdirSync } from "node:fs";
import { join, parse } from "node:path";
import { KOTLIN_PACKAGE, kotlinSource } from "./kotlin-sources";
import {
  findCaptures,
  getAndroidNames,
  MODULE_ROOT,
  MODULE_SOURCE_SET,
  PROJECT_ROOT,
  readManifest,
  readText,
} from "./project";

let manifest;
let application;

beforeAll(async () => {
  manifest = await readManifest(MODULE_SOURCE_SET);
  [application] = manifest.application;
});

/** Returns names such as "string.on_the_dot_service_stop". */
function listResourceNames() {
  const valuesDirectory = join(MODULE_SOURCE_SET, "res/values");
  const valueNames = readdirSync(valuesDirectory)
    .flatMap((fileName) => [
      ...readText(valuesDirectory, fileName).matchAll(/<(\w+) name="(\w+)"/g),
    ])
    .map(([, type, name]) => `${type}.${name}`);
  const drawableNames = readdirSync(
    join(MODULE_SOURCE_SET, "res/drawable")
  ).map((fileName) => `drawable.${parse(fileName).name}`);
  return [...valueNames, ...drawableNames];
}

test("the Gradle namespace is the package of every Kotlin file", () => {
  expect(readText(MODULE_ROOT, "android/build.gradle")).toContain(
    `namespace '${KOTLIN_PACKAGE}'`
  );
  expect(new Set(findCaptures(kotlinSource, /^package (\S+)/gm))).toEqual(
    new Set([KOTLIN_PACKAGE])
  );
});

test("expo-module.config.json names the Kotlin module class", () => {
  const { android } = JSON.parse(
    readText(MODULE_ROOT, "expo-module.config.json")
  );
  const [className] = findCaptures(kotlinSource, /^class (\w+) : Module\(\)/gm);

  expect(android.modules).toEqual([`${KOTLIN_PACKAGE}.${className}`]);
});

test("every resource that Kotlin refers to exists", () => {
  const referencedNames = findCaptures(kotlinSource, /\bR\.(\w+\.\w+)/g);

  expect(listResourceNames()).toEqual(expect.arrayContaining(referencedNames));
});

describe.each([
  ["activity", "ReactActivity"],
  ["service", "HeadlessJsTaskService"],
  ["receiver", "BroadcastReceiver"],
])("<%s> elements", (tagName, baseClassName) => {
  test(`name the subclasses of ${baseClassName}`, () => {
    const classNames = findCaptures(
      kotlinSource,
      new RegExp(`^class (\\w+) : ${baseClassName}\\(`, "gm")
    );

    expect(new Set(getAndroidNames(application[tagName]))).toEqual(
      new Set(classNames.map((name) => `.${name}`))
    );
  });

  test("are not exported", () => {
    const exportedElements = application[tagName].filter(
      (element) => element.$["android:exported"] !== "false"
    );

    expect(getAndroidNames(exportedElements)).toEqual([]);
  });
});

test.each([
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.TIME_SET",
  "android.intent.action.TIMEZONE_CHANGED",
  "android.intent.action.MY_PACKAGE_REPLACED",
  "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
])("DispatchReceiver receives %s", (action) => {
  const receiver = application.receiver.find(
    (element) => element.$["android:name"] === ".DispatchReceiver"
  );

  expect(getAndroidNames(receiver["intent-filter"][0].action)).toContain(
    action
  );
});

test("AlertActivity wakes the screen and covers the lock screen", () => {
  expect(application.activity[0].$).toMatchObject({
    "android:showWhenLocked": "true",
    "android:turnScreenOn": "true",
  });
});

test("AlertActivity has a task of its own", () => {
  expect(application.activity[0].$).toMatchObject({
    "android:launchMode": "singleInstance",
    "android:taskAffinity": expect.stringMatching(/\.alert$/),
  });
});

test("EngineService meets the requirements of the specialUse type", () => {
  const [service] = application.service;

  expect(service.$["android:foregroundServiceType"]).toBe("specialUse");
  expect(getAndroidNames(service.property)).toEqual([
    "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
  ]);
  expect(getAndroidNames(manifest["uses-permission"])).toContain(
    "android.permission.FOREGROUND_SERVICE_SPECIAL_USE"
  );
});

test("docs/android.md explains every permission", () => {
  const documentation = readText(PROJECT_ROOT, "docs/android.md");
  const undocumentedNames = getAndroidNames(manifest["uses-permission"])
    .map((name) => name.replace("android.permission.", ""))
    .filter((name) => !documentation.includes(`\`${name}\``));

  expect(undocumentedNames).toEqual([]);
});
