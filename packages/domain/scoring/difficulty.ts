const SLOTS_PER_KM = 10;
const LEAST_LOOK_AHEAD = 30;

/** Hang gliding's share of the distance points, 0 to 0.5, for passing where others landed. */
export function difficultyCurve(landedOutKm: number[], bestKm: number, minimumKm: number) {
  const slotOf = (km: number) => Math.floor(km * SLOTS_PER_KM);
  const last = slotOf(bestKm);
  const lookAhead = Math.max(LEAST_LOOK_AHEAD, Math.round((30 * bestKm) / landedOutKm.length));
  const landedSlots = landedOutKm.map(slotOf);

  let total = 0;
  const sums = Array.from({ length: last + 1 }, (_, slot) => {
    total += landedSlots.filter((landed) => landed >= slot && landed <= slot + lookAhead).length;
    return total;
  });
  const shareAt = (slot: number) =>
    slot >= last || total === 0
      ? 0.5
      : (sums[Math.max(slot, slotOf(minimumKm))] ?? total) / (2 * total);

  return (km: number): number => {
    const slot = slotOf(km);
    return shareAt(slot) + (shareAt(slot + 1) - shareAt(slot)) * (km * SLOTS_PER_KM - slot);
  };
}
