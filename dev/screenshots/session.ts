import type { Page } from "@playwright/test";
import { createPageActions } from "@test/browser/page-actions";

const START_TIME = "2027-01-08T07:18:00Z";
const ANIMATION_DURATION_MS = 700;

export type Session = Awaited<ReturnType<typeof createSession>>;

/** The steps that scenarios are written in. Screenshots are numbered after `pathPrefix`. */
export async function createSession(
  page: Page,
  url: string,
  pathPrefix: string
) {
  let screenshotCount = 0;
  await page.clock.install({ time: START_TIME });

  return {
    ...createPageActions(page),
    page,
    async openPreview(query = "") {
      await page.goto(`${url}&${query}`);
      await page.getByText("Timers", { exact: true }).waitFor();
    },
    async captureScreen(name: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${pathPrefix}-${String(++screenshotCount).padStart(2, "0")}-${name}.png`,
      });
    },
    scrollToText: (text: string) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: "center" })),
    setStoredValue: (key: string, value: unknown) =>
      page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
        key,
        json: JSON.stringify(value),
      }),
  };
}
