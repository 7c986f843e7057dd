import type { Layout, Page, TileOptions } from "./layout";

type Placing = [type: string, x: number, y: number, w: number, h: number, options?: TileOptions];

export const BUILT_IN_IDS = [
  "thermal",
  "crossCountry",
  "race",
  "airspace",
  "thermalRadar",
  "taskRadar",
  "finalGlide",
  "hikeAndFly",
  "soaring",
  "learner",
] as const;

export type BuiltInId = (typeof BUILT_IN_IDS)[number];

const SCREENS: Record<BuiltInId, Placing[]> = {
  thermal: [
    ["baroAlt", 0, 0, 2, 1],
    ["gnssAlt", 2, 0, 2, 1],
    ["vario", 0, 1, 2, 2],
    ["speed", 2, 1, 1, 1],
    ["glide", 3, 1, 1, 1],
    ["wind", 2, 2, 2, 1],
    ["radar", 0, 3, 4, 4],
    ["nextAirspace", 0, 7, 3, 1],
    ["menu", 3, 7, 1, 1],
  ],
  crossCountry: [
    ["gnssAlt", 0, 0, 2, 1],
    ["vario", 2, 0, 2, 1],
    ["speed", 0, 1, 1, 1],
    ["glide", 1, 1, 1, 1],
    ["wind", 2, 1, 2, 1],
    ["map", 0, 2, 4, 5],
    ["airtime", 0, 7, 1, 1],
    ["heightAboveGround", 1, 7, 1, 1],
    ["capture", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  race: [
    ["startCountdown", 0, 0, 2, 1],
    ["distanceToNext", 2, 0, 2, 1],
    ["gnssAlt", 0, 1, 2, 1],
    ["vario", 2, 1, 2, 1],
    ["map", 0, 2, 4, 4, { trackUp: true }],
    ["finalGlide", 0, 6, 2, 1],
    ["wind", 2, 6, 2, 1],
    ["speed", 0, 7, 1, 1],
    ["glide", 1, 7, 1, 1],
    ["clock", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  airspace: [
    ["baroAlt", 0, 0, 2, 1],
    ["flightLevel", 2, 0, 2, 1],
    ["nextAirspace", 0, 1, 4, 1],
    ["map", 0, 2, 4, 3, { wide: true }],
    ["sideView", 0, 5, 4, 2],
    ["vario", 0, 7, 2, 1],
    ["heightAboveGround", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  thermalRadar: [
    ["vario", 0, 0, 2, 1],
    ["gnssAlt", 2, 0, 2, 1],
    ["radar", 0, 1, 4, 6],
    ["traffic", 0, 7, 2, 1],
    ["mute", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  taskRadar: [
    ["distanceToNext", 0, 0, 2, 1],
    ["gnssAlt", 2, 0, 2, 1],
    ["taskRadar", 0, 1, 4, 6],
    ["vario", 0, 7, 2, 1],
    ["nextPage", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  finalGlide: [
    ["finalGlide", 0, 0, 4, 2],
    ["distanceToNext", 0, 2, 2, 1],
    ["gnssAlt", 2, 2, 2, 1],
    ["glide", 0, 3, 2, 1],
    ["speed", 2, 3, 2, 1],
    ["sideView", 0, 4, 4, 3],
    ["wind", 0, 7, 2, 1],
    ["vario", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  hikeAndFly: [
    ["clock", 0, 0, 2, 1],
    ["gnssAlt", 2, 0, 2, 1],
    ["distanceToNext", 0, 1, 2, 1],
    ["speed", 2, 1, 1, 1],
    ["vario", 3, 1, 1, 1],
    ["map", 0, 2, 4, 4],
    ["windStation", 0, 6, 4, 1],
    ["zoomOut", 0, 7, 1, 1],
    ["zoomIn", 1, 7, 1, 1],
    ["lock", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  soaring: [
    ["speed", 0, 0, 2, 2],
    ["heightAboveLaunch", 2, 0, 2, 1],
    ["vario", 2, 1, 2, 1],
    ["wind", 0, 2, 2, 1],
    ["measuredWind", 2, 2, 2, 1],
    ["windStation", 0, 3, 4, 1],
    ["radar", 0, 4, 4, 3, { wide: true }],
    ["airtime", 0, 7, 2, 1],
    ["lock", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
  learner: [
    ["gnssAlt", 0, 0, 4, 2],
    ["vario", 0, 2, 4, 2],
    ["speed", 0, 4, 2, 2],
    ["airtime", 2, 4, 2, 2],
    ["heightAboveLaunch", 0, 6, 4, 1],
    ["mute", 0, 7, 1, 1],
    ["lock", 1, 7, 1, 1],
    ["end", 2, 7, 1, 1],
    ["menu", 3, 7, 1, 1],
  ],
};

/** A fresh copy each time, so that nothing can damage the original. */
export function builtInPage(id: BuiltInId): Page {
  const tiles = SCREENS[id].map(([type, x, y, w, h, options]) => ({
    type,
    x,
    y,
    w,
    h,
    ...(options && { options: { ...options } }),
  }));
  return { builtIn: id, tiles };
}

export function builtInOf(page: Page): BuiltInId | undefined {
  return BUILT_IN_IDS.find((id) => id === page.builtIn);
}

const SHIPPED: BuiltInId[] = ["thermal", "crossCountry", "race", "airspace"];

export function shippedLayout(): Layout {
  return { pages: SHIPPED.map(builtInPage) };
}
