import { type Airspace, createAirspace } from "../airspace/airspace";
import { circle } from "../airspace/arc";
import { ALWAYS, type Zone } from "../airspace/zone";
import { hearTraffic, NO_TRAFFIC, type SeenTarget, targetsAt } from "../device/traffic";
import { destination, distanceM, type LatLon } from "../geo/sphere";
import { type Task, type Turnpoint, taskIdSchema } from "../task/task";
import { MINUTE_MS } from "../time/durations";
import { initialTracker, stepTracker, type TrackerState } from "../tracker/tracker";
import { EMPTY_TRAIL, extendTrail, type Trail } from "../tracker/trail";
import { stationIdSchema, type WindStation } from "../wind/station";
import { PRACTICE_LAUNCH, practiceFlight } from "./practiceFlight";

/** What a real flight gets from storage, the server and the radio. */
export type Scenery = {
  groundAltM: (lat: number, lon: number) => number;
  airspace: Airspace;
  station: WindStation;
  targets: SeenTarget[];
};

const START_T = Date.UTC(2026, 5, 21, 11, 30);
const POLAR = { glideRatio: 8, speedMs: 10 };
const FIXES_FLOWN = { climbing: 178, gliding: 490 };
export type ExampleMoment = keyof typeof FIXES_FLOWN;

const fromLaunch = (deg: number, metres: number) => destination(PRACTICE_LAUNCH, deg, metres);

function turnpoint(name: string, role: Turnpoint["role"], at: LatLon): Turnpoint {
  return { name, role, ...at, radius: 400, altitude: 650, kind: "cylinder", boardCode: null };
}

function exampleTask(): Task {
  return {
    version: 1,
    id: taskIdSchema.parse("00000000-0000-4000-8000-000000000000"),
    name: "Example",
    source: "local",
    type: "race",
    startTime: new Date(START_T).toISOString(),
    laterGates: [],
    deadline: null,
    anyDay: false,
    goal: "cylinder",
    goalAlt: null,
    earthModel: "WGS84",
    turnpoints: [
      { ...turnpoint("D01", "start", PRACTICE_LAUNCH), radius: 100 },
      turnpoint("B24", "turn", fromLaunch(85, 3600)),
      turnpoint("G05", "turn", fromLaunch(125, 5200)),
    ],
  };
}

function exampleZone(): Zone {
  return {
    id: "example|zone",
    name: "TMA 1",
    class: "D",
    type: "TMA",
    floor: { reference: "sea", metres: 2000 },
    ceiling: { reference: "sea", metres: 4000 },
    polygon: circle(fromLaunch(80, 6500), 3500),
    windows: ALWAYS,
    byNotice: false,
    roughOutline: false,
    remarks: [],
  };
}

function exampleStation(nowT: number): WindStation {
  return {
    id: stationIdSchema.parse("ch-example"),
    country: "CH",
    provider: "meteoswiss",
    name: "Station A",
    ...PRACTICE_LAUNCH,
    height: 1350,
    tower: false,
    speed: 12,
    gust: 19,
    dirDeg: 250,
    observedAt: new Date(nowT - 4 * MINUTE_MS).toISOString(),
    intervalMin: 10,
    gustWindowMin: 10,
    recent: [],
  };
}

function exampleTargets(own: LatLon, t: number): SeenTarget[] {
  const glider = { northM: 130, eastM: -70, aboveM: 55, trackDeg: 100, speedMs: 9, climbMs: 1.8 };
  const message = { ...glider, kind: "flarm", address: "000001", name: null, level: 0 } as const;
  return targetsAt(hearTraffic(NO_TRAFFIC, message, t, { ...own, altM: null }), t);
}

/** Ridges in rings around the launch. */
function groundAltM(lat: number, lon: number): number {
  const awayM = distanceM(PRACTICE_LAUNCH, { lat, lon });
  return 950 + 340 * Math.cos(awayM / 1400) + 50 * Math.cos(awayM / 330);
}

/** One moment of a made-up race, with something for every tile to show. */
export function exampleScene(moment: ExampleMoment): {
  tracker: TrackerState;
  trail: Trail;
  scenery: Scenery;
} {
  const land = { groundAltM, airspace: createAirspace([[exampleZone()]]) };
  const task = { kind: "task", t: START_T, task: exampleTask() } as const;
  let tracker = stepTracker(initialTracker("flight"), task).state;
  tracker = stepTracker(tracker, { kind: "polar", t: START_T, polar: POLAR }).state;
  let trail = EMPTY_TRAIL;
  for (const fix of practiceFlight({ startT: START_T }).slice(0, FIXES_FLOWN[moment])) {
    tracker = stepTracker(tracker, fix, land).state;
    trail = extendTrail(trail, tracker);
  }
  const { lat, lon, t } = tracker.fix ?? { ...PRACTICE_LAUNCH, t: START_T };
  const targets = moment === "climbing" ? exampleTargets({ lat, lon }, t) : [];
  return { tracker, trail, scenery: { ...land, station: exampleStation(t), targets } };
}
