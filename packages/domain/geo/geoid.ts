import { type GnssAltitude, gnssAltitude } from "../altitude/references";

export type EllipsoidToGnssAltitude = (
  lat: number,
  lon: number,
  metres: number | null,
) => GnssAltitude | null;

/**
 * Gives the one conversion from a WGS84 ellipsoid height to a height above the EGM96 geoid.
 * The grid is 2.7 MB of code, so it is loaded by the first call and not at start-up.
 */
export async function loadGeoid(): Promise<EllipsoidToGnssAltitude> {
  const { ellipsoidToEgm96 } = await import("./geoidGrid");
  return function ellipsoidToGnssAltitude(lat, lon, metres) {
    const onEarth = Math.abs(lat) <= 90 && Number.isFinite(lon);
    return metres !== null && onEarth ? gnssAltitude(ellipsoidToEgm96(lat, lon, metres)) : null;
  };
}
