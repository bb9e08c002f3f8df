/** Returns "1 task" or "3 tasks". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "A", "A and B" or "A, B and C". Items past `maxItemCount` become "2 more". */
export function formatList(
  items: readonly string[],
  maxItemCount = items.length
): string {
  const omittedCount = items.length - maxItemCount;
  const parts =
    omittedCount > 0 ?
      [...items.slice(0, maxItemCount), `${omittedCount} more`]
    : items;
  if (parts.length <= 1) return parts.join("");
  return `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}

/** Replaces each run of white space, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the UTF-8 length of `value` as JSON. */
export function getJsonByteLength(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Counts code points, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
