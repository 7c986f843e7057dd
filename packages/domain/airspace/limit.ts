/** `metres` counts from the reference; `standard` is the 1013.25 hPa level. */
export type Limit = {
  readonly reference: "surface" | "ground" | "sea" | "standard" | "unlimited";
  readonly metres: number;
};

export const FOOT_M = 0.3048;
export const NAUTICAL_MILE_M = 1852;
export const FLIGHT_LEVEL_M = 100 * FOOT_M;

export const SURFACE: Limit = { reference: "surface", metres: 0 };
export const UNLIMITED: Limit = { reference: "unlimited", metres: 0 };

const HEIGHT = /^(\d{1,6}(?:\.\d+)?)(FT|FEET|F|M)??(A?MSL|ALT|AGL|A?GND|A?SFC|STD)?$/;

export function readLimit(text: string): Limit | null {
  const plain = text.toUpperCase().replace(/\s+/g, "");
  if (/^(GND|SFC|GROUND|SURFACE)(A?MSL|AGL)?$/.test(plain)) return SURFACE;
  if (/^UNL(IM(ITED)?|TD)?$/.test(plain)) return UNLIMITED;
  const level = /^FL(\d{1,3})(STD)?$/.exec(plain);
  if (level) return { reference: "standard", metres: Number(level[1]) * FLIGHT_LEVEL_M };

  const [, value, unit, datum = "MSL"] = HEIGHT.exec(plain) ?? [];
  if (value === undefined) return null;
  const metres = Number(value) * (unit === "M" ? 1 : FOOT_M);
  if (datum === "STD") return { reference: "standard", metres };
  if (metres === 0) return SURFACE;
  return { reference: /GL|GND|SFC/.test(datum) ? "ground" : "sea", metres };
}

/** For sorting and drawing, where the references may be mixed. */
export function nominalM({ reference, metres }: Limit, groundM = 0): number {
  if (reference === "unlimited") return Infinity;
  return reference === "ground" || reference === "surface" ? groundM + metres : metres;
}
