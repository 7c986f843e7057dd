import { userIdSchema } from "@packages/domain/live/ids";
import { LIVE_MODES } from "@packages/domain/live/visibility";
import { unitsSchema } from "@packages/domain/units/units";
import * as z from "zod";

import { languageSchema } from "./language";
import { lineSchema } from "./text";

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const givenPasswordSchema = z.string().min(1).max(1000);
const newPasswordSchema = givenPasswordSchema.min(MIN_PASSWORD_LENGTH);

export const loginSchema = z.object({ email: emailSchema, password: givenPasswordSchema });

export const registerSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: lineSchema(60).min(1),
});

export const passwordChangeSchema = z.object({
  password: givenPasswordSchema,
  newPassword: newPasswordSchema,
});

export const deletionSchema = z.object({ password: givenPasswordSchema });

const profileSchema = z.object({
  displayName: registerSchema.shape.displayName,
  units: unitsSchema,
  language: languageSchema,
  liveDefault: z.enum(LIVE_MODES),
});

export const profileChangeSchema = profileSchema.partial();

export const userSchema = profileSchema.extend({
  id: userIdSchema,
  email: z.string(),
  privateToken: z.string(),
});

export const signInSchema = z.object({ token: z.string(), user: userSchema });

export type Login = z.infer<typeof loginSchema>;
export type Registration = z.infer<typeof registerSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type User = z.infer<typeof userSchema>;
export type SignIn = z.infer<typeof signInSchema>;
