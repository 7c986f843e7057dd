import { competitionIdSchema, draftIdSchema } from "@packages/domain/competition/ids";
import { userIdSchema } from "@packages/domain/live/ids";
import { taskIdSchema } from "@packages/domain/task/task";
import * as z from "zod";

import { competitionSchema } from "./competition";
import { lineSchema } from "./text";

export const MAX_MESSAGE_LENGTH = 2000;
export const SAFETY_STATES = ["noMovement", "movingAgain", "okGiven", "checkedIn"] as const;

export const driverCardSchema = z.object({
  name: lineSchema(60).min(1),
  vehicle: lineSchema(60).min(1),
  seats: z.int().min(0).max(99),
});

const bodySchema = z
  .string()
  .trim()
  .max(MAX_MESSAGE_LENGTH)
  .regex(/^[\P{Cc}\t\r\n]*$/u, "must be text");

const written = z.object({
  draftId: draftIdSchema,
  body: bodySchema.default(""),
  urgent: z.boolean().default(false),
});

export const draftSchema = z.discriminatedUnion("kind", [
  written.extend({
    kind: z.literal("text"),
    body: bodySchema.min(1),
    payload: z.null().default(null),
  }),
  written.extend({
    kind: z.literal("location"),
    payload: z.object({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      /** When the pilot was there, which for a message written offline is before it was sent. */
      t: z.iso.datetime(),
      /** Makes it a safety report, which only the organisers and its author can read. */
      safety: z.enum(SAFETY_STATES).optional(),
    }),
  }),
  written.extend({ kind: z.literal("driverCard"), payload: driverCardSchema }),
  written.extend({
    kind: z.literal("taskReopen"),
    payload: z.object({ taskId: taskIdSchema, deadline: z.iso.datetime() }),
  }),
]);

export function isSafetyReport(draft: Draft): boolean {
  return draft.kind === "location" && draft.payload.safety !== undefined;
}

export const messageSchema = draftSchema.and(
  z.object({
    /** Rises within a competition, in the order in which messages were stored. */
    id: z.int(),
    competitionId: competitionIdSchema,
    authorId: userIdSchema,
    author: z.string(),
    byOrganiser: z.boolean(),
    sentAt: z.iso.datetime(),
  }),
);

export const afterSchema = z.int32().min(0);

export const clientFrameSchema = z.discriminatedUnion("event", [
  z.object({
    event: z.literal("hello"),
    token: z.string(),
    known: z
      .array(z.object({ id: competitionIdSchema, revision: z.int(), after: afterSchema }))
      .default([]),
  }),
  z.object({
    event: z.literal("post"),
    competitionId: competitionIdSchema,
    draft: z.looseObject({ draftId: draftIdSchema }),
  }),
  z.object({ event: z.literal("ping") }),
]);

export const serverFrameSchema = z.discriminatedUnion("event", [
  z.object({
    event: z.enum(["message", "urgent", "taskReopen", "driverCard", "location"]),
    message: messageSchema,
  }),
  z.object({ event: z.literal("competition"), competition: competitionSchema }),
  z.object({ event: z.literal("left"), competitionId: competitionIdSchema }),
  z.object({ event: z.literal("refused"), draftId: draftIdSchema, reason: z.string() }),
  /** Answers a hello or a ping, after everything that was missed. */
  z.object({ event: z.literal("caughtUp") }),
]);

/** A socket that the server gives up on closes with this plus the matching HTTP status. */
export const CLOSE_CODE_BASE = 4000;

export type DriverCard = z.infer<typeof driverCardSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type Message = z.infer<typeof messageSchema>;
export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
