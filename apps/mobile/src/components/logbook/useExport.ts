import type { LogbookEntry } from "@packages/domain/logbook/entry";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useNotice } from "@/hooks/useNotice";
import { files } from "@/platform/files";
import { flightAsFile, type TrackFormat } from "@/store/logbook/flightFiles";
import { entryTitle } from "./entryTitle";

export function useExport(entry: LogbookEntry) {
  const { t } = useTranslation("logbook");
  const format = useFormat();
  const notify = useNotice();
  const [exporting, setExporting] = useState<TrackFormat | null>(null);

  async function exportAs(trackFormat: TrackFormat) {
    setExporting(trackFormat);
    try {
      await files.share(await flightAsFile(entry.id, trackFormat, entryTitle(entry, format)));
    } catch {
      notify(t("export.failed"));
    }
    setExporting(null);
  }

  return { exporting, exportAs, note: t(entry.signed ? "export.original" : "export.unsigned") };
}
