import { listOf } from "@packages/domain/errors/listOf";
import { VISIBILITIES } from "@packages/domain/live/visibility";
import { taskIdSchema } from "@packages/domain/task/task";
import { flightIdSchema } from "@packages/domain/track/ids";
import { RECORDING_KINDS } from "@packages/domain/track/recordingKind";
import { pilotInputSchema } from "@packages/domain/tracker/samples";
import { summarySchema } from "@packages/domain/tracker/summarySchema";
import { xcScoreSchema } from "@packages/domain/xc/xcScore";
import * as z from "zod";

import { lineSchema } from "./text";

/** About ten times a twelve-hour flight. */
export const MAX_UPLOAD_BYTES = 30_000_000;
export const MAX_UPLOAD_INPUTS = 2000;
export const UPLOAD_ORIGINS = ["recorded", "imported"] as const;

export const sharingSchema = z.object({
  title: lineSchema(120),
  privacy: z.enum(VISIBILITIES),
  /** Takes effect only for a public flight that the app recorded. */
  guide: z.boolean(),
});

export const sharingChangeSchema = sharingSchema.partial();

export const uploadSchema = z.object({
  id: flightIdSchema,
  title: sharingSchema.shape.title.default(""),
  privacy: sharingSchema.shape.privacy.default("private"),
  guide: sharingSchema.shape.guide.default(false),
  origin: z.enum(UPLOAD_ORIGINS).default("imported"),
  taskId: taskIdSchema.nullable().default(null),
  inputs: listOf(pilotInputSchema, MAX_UPLOAD_INPUTS).default([]),
  igcBase64: z.string(),
});

export const serverFlightSchema = sharingSchema.extend({
  id: flightIdSchema,
  pilot: z.string(),
  origin: z.enum(UPLOAD_ORIGINS),
  kind: z.enum(RECORDING_KINDS),
  taskId: taskIdSchema.nullable(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  stats: summarySchema.shape.stats,
  xc: xcScoreSchema.pick({ kind: true, distanceKm: true, points: true }).nullable(),
});

export const flightListQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(1000).default(1000),
});

export type Sharing = z.infer<typeof sharingSchema>;
export type Upload = z.input<typeof uploadSchema>;
export type ServerFlight = z.infer<typeof serverFlightSchema>;
export type FlightListQuery = z.infer<typeof flightListQuerySchema>;
