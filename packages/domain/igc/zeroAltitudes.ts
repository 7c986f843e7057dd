import type { DraftFix } from "./fixLine";

const NEAR_ZERO_M = 5;
const LONGEST_PASS_FIXES = 10;

const isNearZero = (metres: number | null | undefined) =>
  typeof metres === "number" && Math.abs(metres) <= NEAR_ZERO_M;

/** 00000 means "missing", except for a few fixes between two heights that are nearly 0 m. */
export function clearMissingAltitudes(fixes: DraftFix[], column: "baroAlt" | "gnssAlt"): void {
  for (let from = 0; from < fixes.length; from++) {
    if (fixes[from]?.[column] !== 0) continue;
    let to = from + 1;
    while (fixes[to]?.[column] === 0) to++;
    const passesThrough =
      to - from <= LONGEST_PASS_FIXES &&
      isNearZero(fixes[from - 1]?.[column]) &&
      isNearZero(fixes[to]?.[column]);
    if (!passesThrough) for (const fix of fixes.slice(from, to)) fix[column] = null;
    from = to;
  }
}
