import { FLIGHT_CLASSES, LEAGUES } from "@packages/domain/guide/guide";
import { taskSchema } from "@packages/domain/task/task";
import * as z from "zod";

import { serverFlightSchema } from "./flight";

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const leagueQuerySchema = pageQuerySchema.extend({
  league: z.enum(LEAGUES).default("flight"),
  season: z.coerce.number().int().min(1980).max(2200).optional(),
});

export const recordQuerySchema = pageQuerySchema.extend({
  class: z.enum(FLIGHT_CLASSES).default("free"),
});

const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), more: z.boolean() });

export const routePageSchema = pageOf(
  z.object({ task: taskSchema, author: z.string(), own: z.boolean() }),
);

export const challengePageSchema = pageOf(
  z.object({
    flightClass: z.enum(FLIGHT_CLASSES).nullable(),
    distanceKm: z.number(),
    /** How many pilots have completed it. */
    pilots: z.int(),
    completed: z.boolean(),
  }),
);

export const leaguePageSchema = pageOf(
  z.object({ rank: z.int(), pilot: z.string(), points: z.number(), flights: z.int() }),
);

export const flightPageSchema = pageOf(serverFlightSchema);

export type PageQuery = z.infer<typeof pageQuerySchema>;
export type Paged<Item> = { items: Item[]; more: boolean };
