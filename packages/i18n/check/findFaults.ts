/** Texts nested by key. A manual's sections are a list. */
type Tree = string | Tree[] | { [key: string]: Tree };

type Comparison = {
  language: string;
  english: Tree;
  translated: Tree;
  /** Whole texts that this language really writes as English does. */
  sameAsEnglish: string[];
};

const PLACEHOLDER = /\{\{.*?\}\}/g;
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const WORD = /\p{L}+/gu;
/** Units, compass points and abbreviations, which most languages share. */
const SYMBOL = /^(\p{Lu}+|\p{L}{1,2}|min|hPa|inHg|mph|fpm|Glider)$/u;
/** So many of the English words in a row are a sentence that was left behind. */
const LEFTOVER_WORDS = 5;

export function flatten(tree: Tree, path = ""): [key: string, text: string][] {
  if (typeof tree === "string") return [[path, tree]];
  return Object.entries(tree).flatMap(([key, branch]) =>
    flatten(branch, path ? `${path}.${key}` : key),
  );
}

/** The keys that a language needs, with its own plural forms, and the English for each. */
export function expectedTexts(english: Tree, language: string): Map<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    flatten(english).flatMap(([key, text]): [string, string][] => {
      if (!PLURAL_FORM.test(key)) return [[key, text]];
      if (!key.endsWith("_other")) return [];
      return pluralCategories.map((form) => [key.replace(PLURAL_FORM, `_${form}`), text]);
    }),
  );
}

const placeholdersOf = (text: string) => [...new Set(text.match(PLACEHOLDER))].sort().join(" ");

const wordsOf = (text: string) =>
  (text.replace(PLACEHOLDER, " ").match(WORD) ?? []).filter((word) => !SYMBOL.test(word));

function isLeftInEnglish(text: string, english: string): boolean {
  const source = wordsOf(english);
  const words = ` ${wordsOf(text).join(" ")} `.toLowerCase();
  if (source.length < LEFTOVER_WORDS) {
    return source.length > 0 && words.trim() === source.join(" ").toLowerCase();
  }
  return source
    .slice(LEFTOVER_WORDS - 1)
    .some((_, at) =>
      words.includes(` ${source.slice(at, at + LEFTOVER_WORDS).join(" ")} `.toLowerCase()),
    );
}

/** One line for each fault of a translation. */
export function findFaults({ language, english, translated, sameAsEnglish }: Comparison): string[] {
  const expected = expectedTexts(english, language);
  const originals = new Map(flatten(english));
  const texts = new Map(flatten(translated));
  const faults: string[] = [];
  const unusedAllowance = new Set(sameAsEnglish);

  for (const [key, source] of expected) {
    const text = texts.get(key);
    if (!text?.trim()) {
      faults.push(`${key}: missing${PLURAL_FORM.test(key) ? " plural form" : ""}`);
    } else if (placeholdersOf(text) !== placeholdersOf(source)) {
      faults.push(`${key}: placeholders must be ${placeholdersOf(source) || "none"}`);
    } else if (isLeftInEnglish(text, source) || isLeftInEnglish(text, originals.get(key) ?? "")) {
      if (sameAsEnglish.includes(text)) unusedAllowance.delete(text);
      else faults.push(`${key}: left in English: ${text}`);
    }
  }

  const extra = [...texts.keys()].filter((key) => !expected.has(key));
  return [
    ...faults,
    ...extra.map((key) => `${key}: extra`),
    ...[...unusedAllowance].map((text) => `sameAsEnglish: not needed: ${text}`),
  ];
}
