import { InputError } from "@packages/domain/errors/inputError";
import * as z from "zod";

import { accountEnv } from "./feature/account/accountEnv";
import { mapEnv } from "./feature/map/mapEnv";
import { windEnv } from "./feature/wind/windEnv";

const configSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  ...accountEnv,
  ...mapEnv,
  ...windEnv,
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(env: Record<string, string | undefined>): Config {
  // Shells and service files write an unset variable as an empty one.
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = configSchema.safeParse(given);
  if (!parsed.success) throw new InputError("badConfig", z.prettifyError(parsed.error));
  return parsed.data;
}
