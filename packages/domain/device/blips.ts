/** In dp from the pilot, who is at the middle of the radar or map. */
export type Spot = { x: number; y: number };
/** By its middle. */
export type Patch = Spot & { width: number; height: number };

/** Half a marker, and a little more. */
const RIM = 16;
const MERGE_WITHIN = 28;

function overlap(a: Patch, b: Patch): boolean {
  return (
    2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height
  );
}

export type RadarFace = {
  width: number;
  height: number;
  /** From here to the bottom right corner, buttons hide the radar. */
  hiddenFrom: Spot | null;
};

/** How many times too far out a spot is to be seen. */
function overshoot({ x, y }: Spot, { width, height, hiddenFrom }: RadarFace): number {
  const past = (value: number, limit: number) => value / Math.max(1, limit - RIM);
  const pastEdge = Math.max(1, past(Math.abs(x), width / 2), past(Math.abs(y), height / 2));
  if (!hiddenFrom) return pastEdge;
  // In a low radar the buttons reach above the middle.
  const pastTop = hiddenFrom.y > RIM ? past(y, hiddenFrom.y) : Infinity;
  const pastButtons = Math.min(past(x, hiddenFrom.x), pastTop);
  const hidden = y / pastEdge > hiddenFrom.y - RIM;
  return hidden ? Math.max(pastEdge, pastButtons) : pastEdge;
}

export type Blip<Target> = Spot & {
  target: Target;
  /** Out of sight, so drawn at the edge in its direction. */
  beyond: boolean;
  /** How many aircraft it stands for. */
  count: number;
};

/** Aircraft that would meet at the edge share the blip of the first. One with an alarm never does. */
export function placeBlips<Target extends { level: number }>(
  sightings: readonly (Spot & { target: Target })[],
  face: RadarFace,
): Blip<Target>[] {
  const blips: Blip<Target>[] = [];
  for (const { target, ...spot } of sightings) {
    const times = overshoot(spot, face);
    const [x, y, beyond] = [spot.x / times, spot.y / times, times > 1];
    const shared =
      beyond &&
      target.level === 0 &&
      blips.find((blip) => blip.beyond && Math.hypot(blip.x - x, blip.y - y) < MERGE_WITHIN);
    if (shared) shared.count++;
    else blips.push({ x, y, target, beyond, count: 1 });
  }
  return blips;
}

/** Gives each label in turn the first of its places that is still free, or none. */
export function placeLabels<Place extends Patch>(
  choices: readonly (readonly Place[])[],
  obstacles: readonly Patch[],
): (Place | undefined)[] {
  const taken = [...obstacles];
  return choices.map((places) => {
    const free = places.find((place) => !taken.some((other) => overlap(place, other)));
    if (free) taken.push(free);
    return free;
  });
}
