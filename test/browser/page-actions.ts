import type { Page } from "@playwright/test";

/** Drives the preview by what is visible, since covered screens stay in the page. */
export function createPageActions(page: Page) {
  const getField = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const getText = (text: string) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

  return {
    getText,
    fillField: (label: string, text: string) => getField(label).fill(text),
    /** Taps each label or text in turn. The last match is the topmost. */
    async tapControls(...names: string[]): Promise<void> {
      for (const name of names)
        await getField(name).or(getText(name)).last().click();
    },
  };
}
