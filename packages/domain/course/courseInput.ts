import * as z from "zod";

import { MAX_TURNPOINTS, taskIdSchema, taskSchema } from "../task/task";

export const attemptSchema = z.object({
  /** When each turnpoint was reached, so its length is the index of the next. */
  reachedT: z.array(z.number()).max(MAX_TURNPOINTS),
  /** What the pilot's time counts from. */
  startT: z.number().nullable(),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** The glider at its best glide in still air. */
export const polarSchema = z.object({
  glideRatio: z.number().min(2).max(60),
  speedMs: z.number().min(4).max(50),
});
export type Polar = z.infer<typeof polarSchema>;

const t = z.number();

export const courseInputSchema = z.discriminatedUnion("kind", [
  /** `resumed` is what an earlier recording of the day achieved. */
  z.object({
    kind: z.literal("task"),
    t,
    task: taskSchema.nullable(),
    resumed: attemptSchema.optional(),
  }),
  z.object({ kind: z.literal("polar"), t, polar: polarSchema }),
  z.object({ kind: z.literal("reopen"), t, taskId: taskIdSchema, deadlineT: t }),
  z.object({ kind: z.literal("board"), t, index: z.int() }),
  /** The last fix of the recording before this one, and the phone's time zone. */
  z.object({ kind: z.literal("priorFix"), t, fixT: t, utcOffsetMin: z.number() }),
  /** A check-in, or "I am OK". */
  z.object({ kind: z.literal("checkIn"), t }),
  z.object({ kind: z.literal("promptAnswer"), t }),
]);
export type CourseInput = z.infer<typeof courseInputSchema>;
