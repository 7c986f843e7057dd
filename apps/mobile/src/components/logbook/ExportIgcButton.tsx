import type { LogbookEntry } from "@packages/domain/logbook/entry";
import type { FlightId } from "@packages/domain/track/ids";
import Share from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { logbookIds } from "@/testIds/logbook";
import { useExport } from "./useExport";
import { useLogbookEntry } from "./useLogbook";

function LoadedButton({ entry }: { entry: LogbookEntry }) {
  const { t } = useTranslation("logbook");
  const { exporting, exportAs, note } = useExport(entry);
  return (
    <View className="gap-1.5">
      <Button
        icon={Share}
        label={t("export.igc")}
        busy={exporting !== null}
        testID={logbookIds.exportIgc}
        onPress={() => exportAs("igc")}
      />
      <Text variant="caption" className="px-1 text-center">
        {note}
      </Text>
    </View>
  );
}

export function ExportIgcButton({ flightId }: { flightId: FlightId }) {
  const { data: entry } = useLogbookEntry(flightId);
  return entry ? <LoadedButton entry={entry} /> : null;
}
