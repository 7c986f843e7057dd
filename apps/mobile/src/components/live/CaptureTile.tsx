import Camera from "lucide-react-native/icons/camera";
import { useTranslation } from "react-i18next";

import { liveIds } from "@/testIds/live";
import { TileButton } from "../cockpit/tile/TileButton";
import { useCapture } from "./useCapture";

export function CaptureTile() {
  const { t } = useTranslation("live");
  const take = useCapture();
  return (
    <TileButton
      icon={Camera}
      label={t("capture.label")}
      onPress={() => take("photo")}
      onLongPress={() => take("clip")}
      testID={liveIds.capture}
    />
  );
}
