import type { LucideIcon } from "lucide-react-native";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { mapsIds } from "@/testIds/maps";
import { IconButton } from "../common/IconButton";
import type { FreeCamera } from "./useFreeCamera";

const CARD = "border border-edge bg-surface";

type Props = { view: FreeCamera; homeIcon: LucideIcon; homeLabel: string };

/** Zoom for gloves, which cannot pinch, and the way back once the map has been moved. */
export function MapButtons({ view, homeIcon, homeLabel }: Props) {
  const { t } = useTranslation("cockpit");
  return (
    <View pointerEvents="box-none" className="absolute right-2 bottom-5 gap-1.5">
      {view.moved && (
        <IconButton
          large
          icon={homeIcon}
          label={homeLabel}
          onPress={view.goHome}
          className={CARD}
          testID={mapsIds.home}
        />
      )}
      <IconButton
        large
        icon={Plus}
        label={t("tile.zoomIn.name")}
        onPress={() => view.zoomBy(1)}
        className={CARD}
        testID={mapsIds.zoomIn}
      />
      <IconButton
        large
        icon={Minus}
        label={t("tile.zoomOut.name")}
        onPress={() => view.zoomBy(-1)}
        className={CARD}
        testID={mapsIds.zoomOut}
      />
    </View>
  );
}
