import * as z from "zod";

export const competitionIdSchema = z.uuid().brand<"CompetitionId">();
export type CompetitionId = z.infer<typeof competitionIdSchema>;

/** Chosen by the writer's phone, so that a message sent twice is stored once. */
export const draftIdSchema = z.uuid().brand<"DraftId">();
export type DraftId = z.infer<typeof draftIdSchema>;
