// Captures every screen and state of a running preview into screenshots/.
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { launchOptions } from "@test/browser/chromium";
import { SCENARIOS } from "./scenarios";
import { createSession } from "./session";

const SIZES = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
};

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      port: { type: "string", default: "8081" },
      light: { type: "boolean" },
      small: { type: "boolean" },
      clock: { type: "string", default: "24" },
    },
  });
  const colorScheme = values.light ? "light" : "dark";
  const size = values.small ? "small" : "large";
  const browser = await chromium.launch(launchOptions);

  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    if (positionals.length > 0 && !positionals.includes(name)) continue;
    const page = await browser.newPage({
      viewport: SIZES[size],
      deviceScaleFactor: 2,
      colorScheme,
      timezoneId: "UTC",
    });
    page.on(
      "console",
      (message) =>
        message.type() === "error" && console.error(name, message.text())
    );
    page.on("pageerror", (error) => console.error(name, error));

    const url = `http://localhost:${values.port}/?clock=${values.clock}`;
    await runScenario(
      await createSession(
        page,
        url,
        `screenshots/${colorScheme}-${size}-${values.clock}h/${name}`
      )
    );
    await page.close();
  }
  await browser.close();
}

captureScreenshots();
