import type { DraftFix } from "./fixLine";

const NEAR_ZERO_M = 5;
const LONGEST_PASS_FIXES = 10;

const isNearZero = (metres: number | null | undefined) =>
  typeof metres === "number" && Math.abs(metres) <= NEAR_ZERO_M;

/** 00000 means "missing", except for a few fixes between two heights that are nearly 0 m. */
function clearZeros(
  fixes: DraftFix[],
  metresOf: (fix: DraftFix | undefined) => number | null | undefined,
  clear: (fix: DraftFix) => void,
): void {
  for (let from = 0; from < fixes.length; from++) {
    if (metresOf(fixes[from]) !== 0) continue;
    let to = from + 1;
    while (metresOf(fixes[to]) === 0) to++;
    const passesThrough =
      to - from <= LONGEST_PASS_FIXES &&
      isNearZero(metresOf(fixes[from - 1])) &&
      isNearZero(metresOf(fixes[to]));
    if (!passesThrough) fixes.slice(from, to).forEach(clear);
    from = to;
  }
}

export function clearMissingAltitudes(fixes: DraftFix[]): void {
  // Two files in five have no barometer at all.
  if (fixes.every((fix) => fix.baroAlt === 0)) {
    for (const fix of fixes) fix.baroAlt = null;
  } else if (fixes.some((fix) => fix.baroAlt === 0)) {
    clearZeros(
      fixes,
      (fix) => fix?.baroAlt,
      (fix) => {
        fix.baroAlt = null;
      },
    );
  }
  if (fixes.some((fix) => fix.gnssAlt === 0)) {
    clearZeros(
      fixes,
      (fix) => fix?.gnssAlt,
      (fix) => {
        fix.gnssAlt = null;
      },
    );
  }
}
