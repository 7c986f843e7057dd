type Altitude<Reference extends string> = number & { readonly reference: Reference };

/** Metres above the 1013.25 hPa level. */
export type PressureAltitude = Altitude<"pressure">;
/** Metres above the geoid, by satellite. */
export type GnssAltitude = Altitude<"gnss">;
/** Metres above sea level, by the barometer and a QNH. Shown, never stored. */
export type QnhAltitude = Altitude<"qnh">;

/** A bare number: one that already has a reference cannot be given another. */
type Unreferenced = number & { readonly reference?: never };

function isAltitude<Reference extends string>(metres: unknown): metres is Altitude<Reference> {
  return Number.isFinite(metres);
}

function referenced<Reference extends string>(metres: unknown): Altitude<Reference> | null {
  return isAltitude<Reference>(metres) ? metres : null;
}

export const pressureAltitude: (metres: Unreferenced | null) => PressureAltitude | null =
  referenced;
export const gnssAltitude: (metres: Unreferenced | null) => GnssAltitude | null = referenced;
export const qnhAltitude: (metres: Unreferenced | null) => QnhAltitude | null = referenced;
