import type { FlightId } from "@packages/domain/track/ids";
import { useNavigation } from "@react-navigation/native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/common/IconButton";
import { logbookIds } from "@/testIds/logbook";
import { FlightDetailsSheet } from "./FlightDetailsSheet";
import { useLogbookEntry } from "./useLogbook";

/** For the header of a page about one flight, which it leaves once the flight is deleted. */
export function FlightDetailsButton({ flightId }: { flightId: FlightId }) {
  const { t } = useTranslation("logbook");
  const navigation = useNavigation();
  const { data: entry } = useLogbookEntry(flightId);
  const [open, setOpen] = useState(false);
  if (!entry || entry.recording) return null;

  const leave = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.navigate("Home", { screen: "flights" });
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("details.open")}
        testID={logbookIds.openDetails}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FlightDetailsSheet entry={entry} onClose={() => setOpen(false)} onDeleted={leave} />
      )}
    </>
  );
}
