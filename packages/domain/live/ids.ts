import * as z from "zod";

export const userIdSchema = z.uuid().brand<"UserId">();
export type UserId = z.infer<typeof userIdSchema>;

export const mediaIdSchema = z.uuid().brand<"MediaId">();
export type MediaId = z.infer<typeof mediaIdSchema>;
