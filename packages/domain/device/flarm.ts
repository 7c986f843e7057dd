import { pressureOfAltitude } from "../altitude/atmosphere";
import { pressureAltitude } from "../altitude/references";
import { fromUnit } from "../units/units";
import { addressOf, callSign, decimal, type Fields, hex, within } from "./fields";
import type { AlarmLevel, Decoded } from "./messages";

const ALARM_LEVELS: AlarmLevel[] = [0, 1, 2, 3];
const OBSTACLE_ALARM = 3;
const FIRST_ZONE_ALARM = 0x10;
/** Beyond any radio's reach. */
const FARTHEST_M = 1_000_000;

const levelOf = (field: string | undefined) => ALARM_LEVELS[decimal(field) ?? 0] ?? 0;

/** An id may be followed by `!` and a call sign. */
function identityOf(field: string | undefined) {
  const [digits, name] = field?.split("!") ?? [];
  const id = hex(digits);
  return { address: id === null ? null : addressOf(id), name: callSign(name) };
}

function status(fields: Fields): Decoded {
  const alarmType = hex(fields[7]) ?? 0;
  const zoneOrAircraft = alarmType >= FIRST_ZONE_ALARM ? "zone" : "aircraft";
  return {
    kind: "threat",
    level: levelOf(fields[5]),
    cause: alarmType === OBSTACLE_ALARM ? "obstacle" : zoneOrAircraft,
    bearingDeg: decimal(fields[6]),
    aboveM: decimal(fields[8]),
    distanceM: decimal(fields[9]),
    address: identityOf(fields[10]).address,
  };
}

function target(fields: Fields): Decoded {
  const { address, name } = identityOf(fields[6]);
  const northM = decimal(fields[2]);
  const eastM = decimal(fields[3]);
  if (address === null || northM === null) return "junk";
  if (Math.hypot(northM, eastM ?? 0) > FARTHEST_M) return "junk";
  return {
    kind: "flarm",
    level: levelOf(fields[1]),
    northM,
    eastM,
    aboveM: decimal(fields[4]),
    address,
    name,
    trackDeg: decimal(fields[7]),
    speedMs: decimal(fields[9]),
    climbMs: decimal(fields[10]),
  };
}

/** NMEA writes degrees and minutes as one number, DDMM.mmm, and the hemisphere in the next field. */
function degreesAt(fields: Fields, index: number, limit: number): number | null {
  const value = within(decimal(fields[index]), 0, limit * 100);
  if (value === null) return null;
  const degrees = Math.floor(value / 100) + (value % 100) / 60;
  if (degrees > limit) return null;
  return fields[index + 1] === "S" || fields[index + 1] === "W" ? -degrees : degrees;
}

function receiverAt(fields: Fields, index: number, altM: number | null): Decoded {
  const lat = degreesAt(fields, index, 90);
  const lon = degreesAt(fields, index + 2, 180);
  return lat === null || lon === null ? "ignored" : { kind: "receiver", lat, lon, altM };
}

const rmc = (fields: Fields) => (fields[2] === "A" ? receiverAt(fields, 3, null) : "ignored");
const gga = (fields: Fields) =>
  decimal(fields[6]) ? receiverAt(fields, 2, decimal(fields[9])) : "ignored";

function pressure([, height, unit]: Fields): Decoded {
  const feet = unit?.toLowerCase() === "f" ? within(decimal(height), -2000, 40_000) : null;
  const baroAlt = pressureAltitude(feet === null ? null : fromUnit(feet, "ft"));
  return baroAlt === null
    ? "ignored"
    : { kind: "receiverPressure", hpa: pressureOfAltitude(baroAlt) };
}

export const FLARM_SENTENCES = {
  PFLAU: status,
  PFLAA: target,
  PGRMZ: pressure,
  GPRMC: rmc,
  GNRMC: rmc,
  GPGGA: gga,
  GNGGA: gga,
};
