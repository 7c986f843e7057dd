/** The parts that are there, as one line. */
export function joined(...parts: (string | false | 0 | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
