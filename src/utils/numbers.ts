/** Parses "12", " 12 " or "1,200". Returns NaN for anything but a whole number. */
export function parseWholeNumber(text: string): number {
  const digits = text
    .normalize("NFKC")
    .trim()
    .replace(/[\s,](?=\d{3}\b)/g, "");
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
