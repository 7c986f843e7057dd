const folded = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Gives a search that finds the items holding every typed word, whatever the case and accents. */
export function searchIn<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (query: string) => readonly Item[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = folded(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    texts ??= items.map((item) => folded(textOf(item)));
    return items.filter((_, at) => words.every((word) => texts?.[at]?.includes(word)));
  };
}
