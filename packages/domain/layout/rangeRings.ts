import { fromUnit, toUnit, type Unit, type Units } from "../units/units";

const ROUND_STEPS = [5, 2, 1];

/** The widest round spacing within `maxM`, in the pilot's unit for lengths of that size. */
export function ringSpacing(maxM: number, units: Units): { spacingM: number; unit: Unit } {
  const unit = toUnit(maxM, units.distance) >= 1 ? units.distance : units.altitude;
  const most = toUnit(maxM, unit);
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const step = ROUND_STEPS.find((round) => round * magnitude <= most) ?? 1;
  return { spacingM: fromUnit(step * magnitude, unit), unit };
}
