export const VISIBILITIES = ["private", "public"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const LIVE_MODES = ["off", ...VISIBILITIES] as const;
export type LiveMode = (typeof LIVE_MODES)[number];
