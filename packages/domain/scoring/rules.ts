import * as z from "zod";

/** What an organiser sets for a competition. */
export const scoringRulesSchema = z
  .object({
    wing: z.enum(["paraglider", "hangGlider"]),
    nominalDistanceKm: z.number().positive().max(1000),
    minimumDistanceKm: z.number().positive().max(100),
    nominalTimeHours: z.number().positive().max(48),
  })
  .refine((rules) => rules.minimumDistanceKm < rules.nominalDistanceKm, {
    path: ["minimumDistanceKm"],
    message: "The minimum distance must be below the nominal distance.",
  });
export type ScoringRules = z.infer<typeof scoringRulesSchema>;
export type Wing = ScoringRules["wing"];
