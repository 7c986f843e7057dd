import * as z from "zod";
import { toDotPath } from "zod/v4/core";

import { listOf } from "../errors/listOf";
import { MAX_GATES, type Task, type Turnpoint } from "./task";
import { timeOfDayMs } from "./taskDay";
import { taskError } from "./taskError";
import { packedIntegers, unwrapXctrack } from "./xctrackCode";

/** A list of boards may be a whole region's waypoints. */
export const MAX_WAYPOINTS = 10_000;

export type XctrackPoint = Pick<Turnpoint, "name" | "lat" | "lon" | "altitude" | "role"> & {
  /** A list of waypoints has no radii. */
  radius: number | null;
  description: string;
};

/** What either version of the format says. Times count from midnight UTC. */
export type XctrackTask = Pick<Task, "type" | "earthModel" | "goalAlt"> & {
  points: XctrackPoint[];
  gatesMs: number[];
  deadlineMs: number | null;
  goalLine: boolean;
};

const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? "").trim());
const number = z.number().nullish();
const time = z.string().transform(timeOfDayMs).pipe(z.number());
const gates = listOf(time, MAX_GATES).nullish();

const fileForm = z.object({
  earthModel: z.enum(["WGS84", "FAI_SPHERE"]).nullish(),
  turnpoints: listOf(
    z.object({
      type: z.enum(["TAKEOFF", "SSS", "ESS", ""]).nullish(),
      radius: z.number(),
      waypoint: z.object({
        name: text,
        description: text,
        lat: z.number(),
        lon: z.number(),
        altSmoothed: number,
      }),
    }),
    MAX_WAYPOINTS,
  ),
  sss: z
    .object({
      type: z.enum(["RACE", "ELAPSED-TIME"]).nullish(),
      timeGates: gates,
    })
    .nullish(),
  goal: z
    .object({
      type: z.enum(["LINE", "CYLINDER"]).nullish(),
      deadline: time.nullish(),
      finishAltitude: number,
    })
    .nullish(),
});

const packedPlace = z
  .string()
  .max(100)
  .transform(packedIntegers)
  .pipe(z.tuple([z.number(), z.number(), z.number()], z.number()));

/** Each `o` is SeeYou Navigator's addition. */
const codeForm = z.object({
  e: number,
  t: listOf(
    z.object({
      z: packedPlace,
      n: text,
      d: text,
      t: number,
      o: z.object({ a1: number, l: number }).nullish(),
    }),
    MAX_WAYPOINTS,
  ),
  s: z.object({ t: number, g: gates }).nullish(),
  g: z.object({ t: number, d: time.nullish(), fa: number }).nullish(),
  o: z.object({ fa: number, hf: number, h: number }).nullish(),
});

/** Refuses with the path of the first value that does not fit. */
export function checked<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  throw taskError("badValue", { field: toDotPath(error.issues[0]?.path ?? []) });
}

function aboveGoal(points: XctrackPoint[], heightM: number | null | undefined): number | null {
  if (!heightM) return null;
  const ground = points.at(-1)?.altitude ?? null;
  if (ground === null) throw taskError("badValue", { field: "altSmoothed" });
  return ground + heightM;
}

function fromFileForm({
  earthModel,
  turnpoints,
  sss,
  goal,
}: z.infer<typeof fileForm>): XctrackTask {
  const points = turnpoints.map(
    ({ type, radius, waypoint: { altSmoothed, ...waypoint } }): XctrackPoint => ({
      ...waypoint,
      radius,
      altitude: altSmoothed ?? null,
      role: type === "SSS" ? "start" : type === "ESS" ? "ess" : "turn",
    }),
  );
  return {
    points,
    type: sss?.type === "ELAPSED-TIME" ? "elapsed" : "race",
    earthModel: earthModel ?? "WGS84",
    gatesMs: sss?.timeGates ?? [],
    deadlineMs: goal?.deadline ?? null,
    goalLine: goal?.type === "LINE",
    goalAlt: aboveGoal(points, goal?.finishAltitude),
  };
}

function fromCodeForm({ e, t: places, s, g, o }: z.infer<typeof codeForm>): XctrackTask {
  const goalLine = g?.t === 1 || places.at(-1)?.o?.l === 1;
  const points = places.map(({ z: [lon, lat, altitude, radius], ...place }, at): XctrackPoint => {
    const isCylinder = place.o?.l !== 1 && (place.o?.a1 ?? 180) >= 180;
    if (!isCylinder && !(goalLine && at === places.length - 1)) {
      throw taskError("sector", { name: place.n });
    }
    return {
      name: place.n,
      description: place.d,
      lat: lat / 1e5,
      lon: lon / 1e5,
      altitude,
      radius: radius ?? null,
      role: place.t === 2 ? "start" : place.t === 3 ? "ess" : "turn",
    };
  });
  const onFoot = o?.hf === 1 || o?.h === 1;
  return {
    points,
    type: onFoot ? "hikefly" : s?.t === 2 ? "elapsed" : "race",
    earthModel: e === 1 ? "FAI_SPHERE" : "WGS84",
    gatesMs: s?.g ?? [],
    deadlineMs: g?.d ?? null,
    goalLine,
    // SeeYou's finish altitude is above sea level, XCTrack's above the goal.
    goalAlt: aboveGoal(points, g?.fa) ?? (o?.fa || null),
  };
}

export function readXctrack(source: string): XctrackTask {
  const json = unwrapXctrack(source);
  if (typeof json !== "object" || json === null) throw taskError("notTask");
  if ("turnpoints" in json) return fromFileForm(checked(fileForm, json));
  if ("t" in json) return fromCodeForm(checked(codeForm, json));
  throw taskError("notTask");
}
