import type { Page } from "@playwright/test";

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

  const getField = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });

  async function tap(...names: string[]): Promise<void> {
    for (const name of names) {
      await getField(name)
        .or(page.getByText(name, { exact: true }))
        .filter({ visible: true })
        .last()
        .click();
    }
  }

  return {
    page,
    tap,
    async open(query = "") {
      await page.goto(`${url}&${query}`);
      await page.getByText("Timers", { exact: true }).waitFor();
    },
    fill: (label: string, text: string) => getField(label).fill(text),
    async capture(name: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${pathPrefix}-${String(++screenshotCount).padStart(2, "0")}-${name}.png`,
      });
    },
    scrollTo: (text: string) =>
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
