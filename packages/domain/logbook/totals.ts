import type { LogbookEntry } from "./entry";

export type Totals = { flights: number; airtimeMs: number; xcDistanceM: number };

const BEST_VALUES = {
  airtime: ({ figures }) => figures?.longestFlightMs,
  distance: ({ score }) => score?.distanceM,
  points: ({ score }) => score?.points,
  gnssAlt: ({ figures }) => figures?.maxGnssAltM,
  baroAlt: ({ figures }) => figures?.maxBaroAltM,
} satisfies Record<string, (entry: LogbookEntry) => number | null | undefined>;

export type Best = { what: keyof typeof BEST_VALUES; value: number; entry: LogbookEntry };

const BEST_ORDER: Best["what"][] = ["airtime", "distance", "points", "gnssAlt", "baroAlt"];

const wasFlown = ({ practice, figures }: LogbookEntry) => !practice && (figures?.flights ?? 0) > 0;

/** The year on the pilot's own calendar. */
const yearOf = (entry: LogbookEntry) => new Date(entry.startedAt).getFullYear();

/** Practice flights count for nothing. */
export function totalsOf(entries: readonly LogbookEntry[]): Totals {
  const totals = { flights: 0, airtimeMs: 0, xcDistanceM: 0 };
  for (const { figures, score } of entries.filter(wasFlown)) {
    totals.flights += figures?.flights ?? 0;
    totals.airtimeMs += figures?.airtimeMs ?? 0;
    totals.xcDistanceM += score?.distanceM ?? 0;
  }
  return totals;
}

export type LogbookYear = { year: number; entries: LogbookEntry[]; totals: Totals };

/** Keeps the order of `entries`. */
export function byYear(entries: readonly LogbookEntry[]): LogbookYear[] {
  const years = new Map<number, LogbookEntry[]>();
  for (const entry of entries) {
    const year = yearOf(entry);
    const others = years.get(year);
    if (others) others.push(entry);
    else years.set(year, [entry]);
  }
  return [...years].map(([year, flown]) => ({ year, entries: flown, totals: totalsOf(flown) }));
}

export function personalBests(entries: readonly LogbookEntry[]): Best[] {
  const flown = entries.filter(wasFlown);
  return BEST_ORDER.flatMap((what) => {
    let best: Best | null = null;
    for (const entry of flown) {
      const value = BEST_VALUES[what](entry);
      if (typeof value === "number" && (!best || value > best.value)) best = { what, value, entry };
    }
    return best ?? [];
  });
}
