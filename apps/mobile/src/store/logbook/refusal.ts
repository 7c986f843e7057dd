import { InputError } from "@packages/domain/errors/inputError";
import { i18n } from "@packages/i18n/i18n";

const CAUSES = [
  "tooLarge",
  "notIgc",
  "noFixes",
  "noDate",
  "archiveEmpty",
  "archiveDamaged",
  "archiveTooLarge",
  "archiveNewer",
] as const;

export type RefusalCause = (typeof CAUSES)[number] | "failed";

export function refusalCause(error: unknown): RefusalCause {
  return CAUSES.find((cause) => error instanceof InputError && error.code === cause) ?? "failed";
}

/** Why an IGC file or an archive was not taken, in the pilot's language. */
export function refusalText(error: unknown): string {
  return i18n.t(`logbook:refusal.${refusalCause(error)}`);
}
