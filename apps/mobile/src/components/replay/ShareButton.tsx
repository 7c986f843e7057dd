import type { LogbookEntry } from "@packages/domain/logbook/entry";
import Share from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/common/IconButton";
import { useExport } from "@/components/logbook/useExport";
import { useNotice } from "@/hooks/useNotice";

/** The header's short cut to Export IGC. It too says whether the file is signed. */
export function ShareButton({ entry }: { entry: LogbookEntry }) {
  const { t } = useTranslation();
  const notify = useNotice();
  const { exporting, exportAs, note } = useExport(entry);
  function share() {
    notify(note);
    void exportAs("igc");
  }
  return (
    <IconButton icon={Share} label={t("share")} disabled={exporting !== null} onPress={share} />
  );
}
