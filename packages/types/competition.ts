import { competitionIdSchema } from "@packages/domain/competition/ids";
import { joinCodeSchema } from "@packages/domain/competition/joinCode";
import { userIdSchema } from "@packages/domain/live/ids";
import { type ScoringRules, scoringRulesSchema } from "@packages/domain/scoring/rules";
import { taskSchema } from "@packages/domain/task/task";
import * as z from "zod";

import { lineSchema } from "./text";

export const USUAL_RULES: ScoringRules = {
  wing: "paraglider",
  nominalDistanceKm: 40,
  minimumDistanceKm: 4,
  nominalTimeHours: 1.5,
};

export const newCompetitionSchema = z.object({
  /** Given by the app, so that a repeated call makes one competition. */
  id: competitionIdSchema.optional(),
  name: lineSchema(80).min(1),
  rules: scoringRulesSchema.default(USUAL_RULES),
});

export const joinSchema = z.object({ code: joinCodeSchema });

export const competitionSchema = z.object({
  id: competitionIdSchema,
  name: z.string(),
  code: z.string(),
  rules: scoringRulesSchema,
  organiserIds: z.array(userIdSchema),
  /** Newest first. */
  tasks: z.array(taskSchema),
  /** Rises whenever the tasks, the organisers or the code change. */
  revision: z.int(),
  lastMessageId: z.int(),
});

export const memberSchema = z.object({
  id: userIdSchema,
  name: z.string(),
  organiser: z.boolean(),
});

export const memberLiveSchema = z.object({ token: z.string().nullable() });

export const resultListSchema = z.object({
  quality: z.number(),
  /** Pilots whose tracks are still being judged. Until then they are missing, or as judged before. */
  judging: z.int().default(0),
  results: z.array(
    z.object({
      rank: z.int(),
      pilotId: userIdSchema,
      pilot: z.string(),
      distanceKm: z.number(),
      timeSec: z.number().nullable(),
      inGoal: z.boolean(),
      late: z.boolean(),
      points: z.record(
        z.enum(["distance", "time", "leading", "arrival", "penalty", "total"]),
        z.number(),
      ),
    }),
  ),
});

export type NewCompetition = z.infer<typeof newCompetitionSchema>;
export type Competition = z.infer<typeof competitionSchema>;
export type Member = z.infer<typeof memberSchema>;
export type ResultList = z.infer<typeof resultListSchema>;
