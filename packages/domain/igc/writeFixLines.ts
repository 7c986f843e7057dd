import { DAY_MS, SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { FIX_LINE_LENGTH, GSP_PER_MS, UNKNOWN_ACCURACY_M } from "./fixLine";

type Extension = {
  code: string;
  width: number;
  isNeededBy: (fix: Fix) => boolean;
  /** Null is written as dashes. */
  value: (fix: Fix) => number | null;
};

const padded = (value: number, width: number) => String(value).padStart(width, "0");

/** Ten-thousandths of a minute. Rounding before the split keeps 46.9999999 from giving 60 minutes. */
export const fineMinutes = (deg: number) => Math.round(Math.abs(deg) * 600_000);
const hasFinerDigits = (fix: Fix) => fineMinutes(fix.lat) % 10 > 0 || fineMinutes(fix.lon) % 10 > 0;

const EXTENSIONS: Extension[] = [
  { code: "LAD", width: 1, isNeededBy: hasFinerDigits, value: (fix) => fineMinutes(fix.lat) % 10 },
  { code: "LOD", width: 1, isNeededBy: hasFinerDigits, value: (fix) => fineMinutes(fix.lon) % 10 },
  {
    code: "FXA",
    width: 3,
    isNeededBy: (fix) => fix.accuracyM !== null,
    value: ({ accuracyM }) =>
      accuracyM === null
        ? UNKNOWN_ACCURACY_M
        : Math.min(Math.max(accuracyM, 1), UNKNOWN_ACCURACY_M - 1),
  },
  // The tracker prefers the receiver's speed, so a re-import needs it to find the same flights.
  {
    code: "GSP",
    width: 5,
    isNeededBy: (fix) => fix.speed !== null,
    value: ({ speed }) => (speed === null ? null : speed * GSP_PER_MS),
  },
  {
    code: "TRT",
    width: 3,
    isNeededBy: (fix) => fix.heading !== null,
    value: ({ heading }) => (heading === null ? null : Math.round(heading) % 360),
  },
];

function timeField(t: number): string {
  const seconds = (t % DAY_MS) / SECOND_MS;
  const minutes = Math.floor(seconds / 60);
  return padded(Math.floor(minutes / 60) * 10_000 + (minutes % 60) * 100 + (seconds % 60), 6);
}

function angleField(deg: number, width: number, sides: "NS" | "EW"): string {
  const fine = fineMinutes(deg);
  const milliMin = Math.floor(fine / 10);
  const field = padded(Math.floor(milliMin / 60_000) * 100_000 + (milliMin % 60_000), width);
  return field + sides.charAt(deg < 0 && fine > 0 ? 1 : 0);
}

function altitudeField(metres: number | null): string {
  const whole = Math.round(metres ?? 0);
  if (whole < -9999 || whole > 99_999) return "00000";
  return whole < 0 ? `-${padded(-whole, 4)}` : padded(whole, 5);
}

function extensionField({ width, value }: Extension, fix: Fix): string {
  const amount = value(fix);
  const whole = amount === null ? -1 : Math.round(amount);
  return whole >= 0 && whole < 10 ** width ? padded(whole, width) : "-".repeat(width);
}

/** The I line, or none when there are no extensions: `I00` breaks parsers. */
function declarationLines(extensions: Extension[]): string[] {
  let last = FIX_LINE_LENGTH;
  const fields = extensions.map(({ code, width }) => {
    last += width;
    return `${last - width + 1}${last}${code}`;
  });
  return fields.length === 0 ? [] : [`I${padded(fields.length, 2)}${fields.join("")}`];
}

export const wholeSecond = (t: number) => Math.round(t / SECOND_MS) * SECOND_MS;

/** At most one B line a second, with strictly rising times. */
export function writeFixLines(fixes: readonly Fix[]): { declaration: string[]; lines: string[] } {
  const extensions = EXTENSIONS.filter(({ isNeededBy }) => fixes.some(isNeededBy));
  const lines: string[] = [];
  let written = -Infinity;
  for (const fix of fixes) {
    const t = wholeSecond(fix.t);
    if (t <= written) continue;
    written = t;
    let line = `B${timeField(t)}${angleField(fix.lat, 7, "NS")}${angleField(fix.lon, 8, "EW")}`;
    line += fix.gnssAlt === null ? "V" : "A";
    line += altitudeField(fix.baroAlt) + altitudeField(fix.gnssAlt);
    for (const extension of extensions) line += extensionField(extension, fix);
    lines.push(line);
  }
  return { declaration: declarationLines(extensions), lines };
}
