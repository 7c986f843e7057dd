import { destination, distanceM, type LatLon, RADIANS_PER_DEGREE } from "../geo/sphere";
import { SECOND_MS } from "../time/durations";
import type {
  AlarmLevel,
  FanetMessage,
  FlarmMessage,
  ThreatMessage,
  TrafficMessage,
} from "./messages";

export type Target = {
  address: string;
  system: "flarm" | "fanet";
  heardT: number;
  /** Null when only the distance is known. */
  position: LatLon | null;
  distanceM: number | null;
  aboveM: number | null;
  trackDeg: number | null;
  climbMs: number | null;
  level: AlarmLevel;
};

type Origin = LatLon & { altM: number | null };

/** It lives in memory only, and is never stored or sent. */
export type Traffic = {
  readonly targets: readonly Target[];
  /** FANET sends a name only every few minutes, so names outlive their targets. */
  readonly names: readonly (readonly [address: string, name: string])[];
  readonly threat: (ThreatMessage & { t: number }) | null;
  readonly receiver: (Origin & { t: number }) | null;
};

export const NO_TRAFFIC: Traffic = { targets: [], names: [], threat: null, receiver: null };

/** FANET sends every 5 s or slower, FLARM every second. */
const AGES_MS = {
  flarm: { dim: 5 * SECOND_MS, gone: 30 * SECOND_MS },
  fanet: { dim: 15 * SECOND_MS, gone: 120 * SECOND_MS },
};
export const MOST_TARGETS = 200;

const isRecent = (t: number, nowT: number) => Math.abs(nowT - t) <= AGES_MS.flarm.dim;
const isGone = ({ system, heardT }: Target, nowT: number) =>
  Math.abs(nowT - heardT) > AGES_MS[system].gone;

function fromFlarm(message: FlarmMessage, origin: Origin | null, heardT: number): Target {
  const { address, northM, eastM, aboveM, trackDeg, climbMs, level } = message;
  const awayM = Math.hypot(northM, eastM ?? 0);
  const towardDeg = eastM === null ? null : Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
  const position = origin && towardDeg !== null ? destination(origin, towardDeg, awayM) : null;
  return {
    address,
    system: "flarm",
    heardT,
    position,
    distanceM: awayM,
    aboveM,
    trackDeg,
    climbMs,
    level,
  };
}

function fromFanet(message: FanetMessage, origin: Origin | null, heardT: number): Target {
  const { address, lat, lon, altM, trackDeg, climbMs } = message;
  const ownAltM = origin?.altM ?? null;
  return {
    address,
    system: "fanet",
    heardT,
    position: { lat, lon },
    distanceM: origin && distanceM(origin, message),
    aboveM: altM === null || ownAltM === null ? null : altM - ownAltM,
    trackDeg,
    climbMs,
    level: 0,
  };
}

function named(traffic: Traffic, address: string, name: string | null): Traffic["names"] {
  if (!name || traffic.names.some((known) => known[0] === address && known[1] === name))
    return traffic.names;
  const others = traffic.names.filter((known) => known[0] !== address);
  return [...others.slice(1 - MOST_TARGETS), [address, name]];
}

function withTarget(
  traffic: Traffic,
  message: FlarmMessage | FanetMessage,
  origin: Origin | null,
  t: number,
) {
  const known = traffic.targets.find(({ address }) => address === message.address);
  // FANET has no alarms, so it must not replace what FLARM is saying about the same pilot.
  if (message.kind === "fanet" && known?.system === "flarm" && isRecent(known.heardT, t))
    return traffic.targets;
  const others = traffic.targets.filter((target) => target !== known && !isGone(target, t));
  if (message.kind === "fanet" && message.onGround) return others;
  const target =
    message.kind === "flarm" ? fromFlarm(message, origin, t) : fromFanet(message, origin, t);
  return [...others.slice(1 - MOST_TARGETS), target];
}

/** `phone` is the origin only while the receiver sends no position of its own. */
export function hearTraffic(
  traffic: Traffic,
  message: TrafficMessage,
  t: number,
  phone: Origin | null,
): Traffic {
  const receiver = traffic.receiver && isRecent(traffic.receiver.t, t) ? traffic.receiver : null;
  switch (message.kind) {
    case "threat":
      return { ...traffic, threat: message.level > 0 ? { ...message, t } : null };
    case "receiver":
      return {
        ...traffic,
        receiver: { ...message, altM: message.altM ?? receiver?.altM ?? null, t },
      };
    case "name":
      return { ...traffic, names: named(traffic, message.address, message.name) };
    default:
      return {
        ...traffic,
        names: named(traffic, message.address, message.name),
        targets: withTarget(traffic, message, receiver ?? phone, t),
      };
  }
}

export type SeenTarget = Target & { name: string | null; ageMs: number; dim: boolean };

/** The gravest first, then the nearest. */
export function targetsAt({ targets, names }: Traffic, nowT: number): SeenTarget[] {
  const nameOf = new Map(names);
  return targets
    .filter((target) => !isGone(target, nowT))
    .map((target) => {
      const ageMs = Math.max(0, nowT - target.heardT);
      const dim = ageMs > AGES_MS[target.system].dim;
      return {
        ...target,
        name: nameOf.get(target.address) ?? null,
        ageMs,
        dim,
        level: dim ? 0 : target.level,
      };
    })
    .sort(
      (a, b) =>
        b.level - a.level || (a.distanceM ?? Number.MAX_VALUE) - (b.distanceM ?? Number.MAX_VALUE),
    );
}

/** An alarm lapses when the receiver stops repeating it. */
export function threatAt({ threat }: Traffic, nowT: number): ThreatMessage | null {
  return threat && isRecent(threat.t, nowT) ? threat : null;
}

/** 12 is ahead and 3 to the right. */
export function clockHour(bearingDeg: number): number {
  return (((Math.round(bearingDeg / 30) % 12) + 11) % 12) + 1;
}
