/** Letters whose accent or stroke is not a combining mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};

/** Lowercases `text`, and removes its accents and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.,()-]/g, "")
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Indexes `items` once. The result finds those whose text holds every word of a query. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string
): (query: string) => readonly Item[] {
  let texts: string[] | undefined;

  return (query) => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    texts ??= items.map((item) => normalizeSearchText(getText(item)));
    return items.filter((_, index) =>
      words.every((word) => texts?.[index]?.includes(word))
    );
  };
}
