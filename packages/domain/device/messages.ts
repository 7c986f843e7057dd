import type { LatLon } from "../geo/sphere";

/** A vario's own position and altitude are left out: some pass pressure altitude off as GNSS. */
export type VarioMessage = {
  kind: "vario";
  hpa: number | null;
  climbMs: number | null;
  temperatureC: number | null;
  batteryPercent: number | null;
  batteryVolts: number | null;
};

/** 0 is no alarm; 3 is under ten seconds to impact. */
export type AlarmLevel = 0 | 1 | 2 | 3;

/** FLARM's worst threat, about once a second. */
export type ThreatMessage = {
  kind: "threat";
  level: AlarmLevel;
  cause: "aircraft" | "obstacle" | "zone";
  /** Clockwise from our own track. */
  bearingDeg: number | null;
  aboveM: number | null;
  distanceM: number | null;
  address: string | null;
};

type Aircraft = {
  /** Six hex digits, the same in FLARM and FANET. */
  address: string;
  name: string | null;
  trackDeg: number | null;
  speedMs: number | null;
  climbMs: number | null;
};

export type FlarmMessage = Aircraft & {
  kind: "flarm";
  level: AlarmLevel;
  /** From the receiver. Without `eastM` the direction is unknown and this is the distance. */
  northM: number;
  eastM: number | null;
  aboveM: number | null;
};

export type FanetMessage = Aircraft &
  LatLon & { kind: "fanet"; altM: number | null; onGround: boolean };

export type NameMessage = { kind: "name"; address: string; name: string };

/** The traffic receiver's own position, which FLARM's offsets start from. */
export type ReceiverMessage = LatLon & { kind: "receiver"; altM: number | null };

export type TrafficMessage =
  ThreatMessage | FlarmMessage | FanetMessage | NameMessage | ReceiverMessage;
/** A traffic receiver's pressure: once a second in whole feet, too coarse to replace a barometer. */
type ReceiverPressureMessage = { kind: "receiverPressure"; hpa: number };

export type DeviceMessage = VarioMessage | TrafficMessage | ReceiverPressureMessage;

/** A sound line of no use to us is "ignored"; a damaged one is "junk". */
export type Decoded = DeviceMessage | "ignored" | "junk";
