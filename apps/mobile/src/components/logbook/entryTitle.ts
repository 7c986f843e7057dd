import type { LogbookEntry } from "@packages/domain/logbook/entry";
import { i18n } from "@packages/i18n/i18n";

import type { Format } from "@/format/format";

export function entryTitle(entry: LogbookEntry, format: Format): string {
  const time = format.time(entry.startedAt);
  return entry.title || entry.site || i18n.t(`logbook:untitled.${entry.kind}`, { time });
}
