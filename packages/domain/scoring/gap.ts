import { difficultyCurve } from "./difficulty";
import type { ScoringRules } from "./rules";

/** One pilot who launched. */
export type Entry = {
  distanceKm: number;
  /** Over the speed section; null short of its end. */
  hours: number | null;
  essT: number | null;
  inGoal: boolean;
  leadingCoefficient: number | null;
  earlySec: number;
};

type Shares = Record<"distance" | "time" | "leading" | "arrival", number>;
export type Points = Shares & { penalty: number; total: number };

export type Day = {
  /** Hike-and-fly has no leading or arrival points, and everybody counts as launched. */
  onFoot: boolean;
  /** Pilots who came and did not launch. */
  stayedOnHill: number;
};

const LEADING_SHARE = { paraglider: 0.26, hangGlider: 0.175 };
const ARRIVAL_SHARE = 0.125;
const KEPT_WITHOUT_GOAL = { paraglider: 0, hangGlider: 0.8 };
const EARLY_SECONDS_PER_POINT = 2;

const unit = (value: number) => Math.min(1, Math.max(0, value));
const tenths = (value: number) => Math.round(value * 10) / 10;
const least = (values: (number | null)[]) =>
  values.reduce((best, value) => (value === null ? best : Math.min(best ?? value, value)), null);

function validity(kms: number[], bestHours: number | null, rules: ScoringRules, day: Day): number {
  const { nominalDistanceKm: nominalKm, minimumDistanceKm: minimumKm } = rules;
  const bestKm = Math.max(...kms);
  const flying = unit(kms.length / (0.96 * (kms.length + day.stayedOnHill)));
  const launch = day.onFoot ? 1 : unit(0.028 * flying + 2.917 * flying ** 2 - 1.944 * flying ** 3);
  const area = (1.3 * (nominalKm - minimumKm) + Math.max(0, 0.3 * (bestKm - nominalKm))) / 2;
  const distance = unit(kms.reduce((sum, km) => sum + km - minimumKm, 0) / (kms.length * area));
  const long = unit(bestHours === null ? bestKm / nominalKm : bestHours / rules.nominalTimeHours);
  return launch * distance * unit(-0.271 + 2.912 * long - 2.098 * long ** 2 + 0.457 * long ** 3);
}

function weights(goalShare: number, { wing }: ScoringRules, { onFoot }: Day): Shares {
  const distance = 0.9 - 1.665 * goalShare + 1.713 * goalShare ** 2 - 0.587 * goalShare ** 3;
  const rest = 1 - distance;
  if (onFoot) return { distance, time: rest, leading: 0, arrival: 0 };
  const leading = wing === "paraglider" && goalShare === 0 ? rest : rest * LEADING_SHARE[wing];
  const arrival = wing === "hangGlider" ? rest * ARRIVAL_SHARE : 0;
  return { distance, time: rest - leading - arrival, leading, arrival };
}

/** 1 for the best, falling as a pilot's time or leading coefficient exceeds it. */
function falloff(value: number | null, best: number | null, power: number): number {
  if (value === null || best === null) return 0;
  return value <= best ? 1 : Math.max(0, 1 - ((value - best) / Math.sqrt(best)) ** power);
}

function arrivalShare(essT: number | null, allEssT: number[]): number {
  if (essT === null) return 0;
  const early = 1 - allEssT.filter((other) => other < essT).length / allEssT.length;
  return 0.2 + 0.037 * early + 0.13 * early ** 2 + 0.633 * early ** 3;
}

/** GAP, after the FAI Sporting Code's Section 7F of 2026. Gives the day's quality and a scorer. */
export function gapDay(entries: Entry[], given: ScoringRules, day: Day) {
  const rules: ScoringRules = day.onFoot ? { ...given, wing: "paraglider" } : given;
  const { wing, minimumDistanceKm: minimumKm } = rules;
  const kmOf = ({ distanceKm }: Entry) => Math.max(minimumKm, distanceKm);
  const bestKm = Math.max(minimumKm, ...entries.map(kmOf));
  const inGoal = entries.filter((entry) => entry.inGoal);
  const bestHours = least((wing === "paraglider" ? inGoal : entries).map(({ hours }) => hours));
  const bestCoefficient = least(entries.map((entry) => entry.leadingCoefficient));
  const allEssT = entries.flatMap(({ essT }) => essT ?? []);
  const landedOutKm = entries.filter((entry) => !entry.inGoal).map(kmOf);
  const difficulty = difficultyCurve(landedOutKm, bestKm, minimumKm);

  const quality = entries.length > 0 ? validity(entries.map(kmOf), bestHours, rules, day) : 0;
  const weight = weights(inGoal.length / (entries.length || 1), rules, day);
  const points = (share: number) => tenths(1000 * quality * share);
  const distancePoints = (km: number) =>
    points(
      weight.distance * (wing === "paraglider" ? km / bestKm : km / (2 * bestKm) + difficulty(km)),
    );

  function pointsOf(entry: Entry): Points {
    const kept = entry.inGoal ? 1 : KEPT_WITHOUT_GOAL[wing];
    const distance = distancePoints(kmOf(entry));
    const time = points(weight.time * kept * falloff(entry.hours, bestHours, 5 / 6));
    const leading = points(
      weight.leading * falloff(entry.leadingCoefficient, bestCoefficient, 2 / 3),
    );
    const arrival = points(weight.arrival * kept * arrivalShare(entry.essT, allEssT));
    const earned = distance + time + leading + arrival;
    const atRisk = Math.max(0, earned - distancePoints(minimumKm));
    const penalty = tenths(Math.min(atRisk, entry.earlySec / EARLY_SECONDS_PER_POINT));
    return { distance, time, leading, arrival, penalty, total: tenths(earned - penalty) };
  }

  return { quality, pointsOf };
}
