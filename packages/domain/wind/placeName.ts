/** The small words of German, Spanish, Catalan and Galician place names. */
const PARTICLES = new Set(
  "a am an auf b bei d da das de del dels dem den der do dos e el en i im in l la las les los ob y".split(
    " ",
  ),
);
const ROMAN_NUMERAL = /^(ii+|iv)$/;
const WORD = /[a-zß-öø-ÿ·]+/g;
/** What stands before a word that opens the name, or a new part of it. */
const OPENING = /(^|[-/(,]) ?$/;

/** GeoSphere and AEMET write names in capitals, which are wide and slow to read. Others stay. */
export function placeName(name: string): string {
  if (/[a-z]/.test(name)) return name;
  const lower = name.toLowerCase();
  return lower.replace(WORD, (word, at: number) => {
    if (ROMAN_NUMERAL.test(word)) return word.toUpperCase();
    const inner = !OPENING.test(lower.substring(at - 2, at)) && at + word.length < lower.length;
    return inner && PARTICLES.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
