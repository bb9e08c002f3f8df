// White space, hyphens, dots, parentheses and invisible direction marks.
const SEPARATOR_PATTERN =
  /[\s.()\-\u2010-\u2015\u2212\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const VALID_NUMBER_PATTERN = /^\+?\d{3,20}$/;

/** Converts full-width characters to ASCII and removes separators. */
export function normalizePhoneNumber(text: string): string {
  return text.normalize("NFKC").replace(SEPARATOR_PATTERN, "");
}

export function isValidPhoneNumber(text: string): boolean {
  return VALID_NUMBER_PATTERN.test(normalizePhoneNumber(text));
}

export function formatInvalidNumberMessage(text: string): string {
  return `“${text.trim()}” is not a phone number. Use 3 to 20 digits, with an optional + in front.`;
}
