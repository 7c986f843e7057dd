import * as z from "zod";

export const languageSchema = z.enum([
  "en",
  "de",
  "fr",
  "it",
  "es",
  "sl",
  "pt",
  "pl",
  "cs",
  "nl",
  "tr",
  "ja",
  "ko",
]);

export type Language = z.infer<typeof languageSchema>;
