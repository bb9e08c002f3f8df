import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/browser/chromium";

const PORT = 8181;

export default defineConfig({
  testDir: "test/browser",
  reporter: "list",
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    timezoneId: "Europe/Berlin",
    launchOptions,
  },
  webServer: {
    command: `npm run expo:offline -- export dev --platform web && npm run expo:offline -- serve dev/dist --port ${PORT}`,
    port: PORT,
    timeout: 600_000,
  },
});
