import { createTemporaryDirectory, readText, runExpoScript } from "./project";

const EXPORT_TIMEOUT_MS = 600_000;

const outputDirectory = createTemporaryDirectory();
let sourcePaths;

beforeAll(async () => {
  await runExpoScript("cli", [
    "export",
    "--platform=android",
    "--source-maps",
    // The Hermes compiler has no build for Linux on Arm.
    "--no-bytecode",
    `--output-dir=${outputDirectory}`,
  ]);
  const { fileMetadata } = JSON.parse(
    readText(outputDirectory, "metadata.json")
  );
  const sourceMap = JSON.parse(
    readText(outputDirectory, `${fileMetadata.android.bundle}.map`)
  );
  sourcePaths = sourceMap.sources;
}, EXPORT_TIMEOUT_MS);

test.each([
  "/index.ts",
  "/src/app/App.tsx",
  "/src/app/AlertApp.tsx",
  "/src/engine/engine.ts",
  "/src/platform/android/create-android-platform.ts",
  "/modules/device-actions/src/native-module.ts",
])("the Android bundle holds %s", (path) => {
  expect(sourcePaths).toContain(path);
});

test.each([
  ["the preview", /^\/dev\//],
  ["tests and fakes", /^\/test\/|\/__tests__\//],
  ["benchmarks", /^\/benchmarks\//],
  ["browser renderers", /\/node_modules\/(react-dom|react-native-web)\//],
])("the Android bundle holds nothing from %s", (_description, pattern) => {
  expect(sourcePaths.filter((path) => pattern.test(path))).toEqual([]);
});
