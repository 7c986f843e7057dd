import * as z from "zod";

import { listOf } from "../errors/listOf";

export const MAX_TURNPOINTS = 60;
export const MAX_GATES = 49;
export const MAX_NAME_LENGTH = 100;

export const TASK_TYPES = ["race", "elapsed", "hikefly"] as const;
export const GOAL_KINDS = ["cylinder", "line", "elevated"] as const;
export const TURNPOINT_KINDS = ["cylinder", "landSign"] as const;
/** `ess` ends the speed section. The last turnpoint is goal whatever its role. */
export const TURNPOINT_ROLES = ["launch", "start", "turn", "ess"] as const;

export const taskIdSchema = z.uuid().brand<"TaskId">();
export type TaskId = z.infer<typeof taskIdSchema>;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
/** Metres above sea level. */
const altitudeSchema = z.number().min(-500).max(9000);

const turnpointSchema = z.object({
  name: nameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** Metres; half the length of a goal line. */
  radius: z.number().min(0).max(500_000),
  altitude: altitudeSchema.nullable(),
  kind: z.enum(TURNPOINT_KINDS),
  role: z.enum(TURNPOINT_ROLES),
  boardCode: z.string().max(MAX_NAME_LENGTH).nullable(),
});
export type Turnpoint = z.infer<typeof turnpointSchema>;

const fieldsSchema = z.object({
  version: z.literal(1),
  id: taskIdSchema,
  name: nameSchema,
  source: z.enum(["qr", "file", "link", "local"]),
  type: z.enum(TASK_TYPES),
  /** The first start gate. */
  startTime: z.iso.datetime().nullable(),
  laterGates: listOf(z.iso.datetime(), MAX_GATES - 1),
  deadline: z.iso.datetime().nullable(),
  /** The times apply on whichever day the task is flown. False for a competition's task. */
  anyDay: z.boolean(),
  goal: z.enum(GOAL_KINDS),
  /** The least altitude at which goal counts. A line can have one too. */
  goalAlt: altitudeSchema.nullable(),
  earthModel: z.enum(["WGS84", "FAI_SPHERE"]),
  turnpoints: listOf(turnpointSchema, MAX_TURNPOINTS).check(z.minLength(2)),
});

const TASK_RULES = {
  launchFirst: "Only the first turnpoint can be the launch.",
  oneStart: "A task has one start, which comes before goal.",
  essAfterStart: "A task has one end of speed section, which comes after the start.",
  boardNeedsHike: "Only a hike-and-fly turnpoint after the start can be land-and-sign.",
  goalAltNeeded: "An elevated goal needs an altitude.",
  gatesInOrder: "The start gates must be in order.",
  deadlineAfterStart: "The deadline must be after the start.",
};
type TaskRule = keyof typeof TASK_RULES;

export function isTaskRule(name: unknown): name is TaskRule {
  return typeof name === "string" && Object.hasOwn(TASK_RULES, name);
}

function brokenRules(task: z.infer<typeof fieldsSchema>): [TaskRule, (string | number)[]][] {
  const broken: [TaskRule, (string | number)[]][] = [];
  const roles = task.turnpoints.map(({ role }) => role);
  const start = roles.indexOf("start");
  task.turnpoints.forEach(({ role, kind }, at) => {
    const rolePath = ["turnpoints", at, "role"];
    if (role === "launch" && at > 0) broken.push(["launchFirst", rolePath]);
    if (role === "start" && (at > start || at === roles.length - 1)) {
      broken.push(["oneStart", rolePath]);
    }
    if (role === "ess" && (at === 0 || at < start || at > roles.indexOf("ess"))) {
      broken.push(["essAfterStart", rolePath]);
    }
    if (kind === "landSign" && (task.type !== "hikefly" || role === "launch" || at <= start)) {
      broken.push(["boardNeedsHike", ["turnpoints", at, "kind"]]);
    }
  });
  if (task.goal === "elevated" && task.goalAlt === null) {
    broken.push(["goalAltNeeded", ["goalAlt"]]);
  }
  const gates = [task.startTime ?? [], task.laterGates].flat().map(Date.parse);
  const unordered = gates.some((gate, at) => gate <= (gates[at - 1] ?? -Infinity));
  if (unordered || (task.startTime === null && gates.length > 0)) {
    broken.push(["gatesInOrder", ["startTime"]]);
  }
  if (task.deadline !== null && Date.parse(task.deadline) <= (gates[0] ?? -Infinity)) {
    broken.push(["deadlineAfterStart", ["deadline"]]);
  }
  return broken;
}

/** A broken rule's issue carries its name as `params.rule`, for translation. */
export const taskSchema = fieldsSchema.superRefine((task, context) => {
  for (const [rule, path] of brokenRules(task)) {
    context.addIssue({ code: "custom", path, message: TASK_RULES[rule], params: { rule } });
  }
});
export type Task = z.infer<typeof taskSchema>;
