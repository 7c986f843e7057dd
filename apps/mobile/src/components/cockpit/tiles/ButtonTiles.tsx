import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Lock from "lucide-react-native/icons/lock";
import Menu from "lucide-react-native/icons/menu";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Volume from "lucide-react-native/icons/volume-2";
import VolumeOff from "lucide-react-native/icons/volume-x";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { endRequested } from "@/store/recording/recordingSlice";
import { cockpitIds } from "@/testIds/cockpit";
import { CockpitControlsContext, usePage } from "../controls";
import { TileButton } from "../tile/TileButton";
import { useHold } from "../useHold";
import { useMute } from "../useMute";
import { useZoom } from "../useZoom";

export function MenuTile() {
  const { t } = useTranslation("cockpit");
  const controls = useContext(CockpitControlsContext);
  return (
    <TileButton
      icon={Menu}
      label={t("tile.menu.name")}
      onPress={controls?.openMenu}
      testID={controls ? cockpitIds.menu : undefined}
    />
  );
}

export function EndTile() {
  const { t } = useTranslation("cockpit");
  const dispatch = useDispatch();
  const { holding, pressable } = useHold(() => dispatch(endRequested()));
  return (
    <TileButton
      icon={CircleStop}
      color="danger"
      active={holding}
      label={t(holding ? "holding" : "tile.end.name")}
      {...pressable}
    />
  );
}

export function ZoomInTile() {
  const { t } = useTranslation("cockpit");
  const { zoomBy } = useZoom();
  return (
    <TileButton
      liveOnly={false}
      icon={Plus}
      label={t("tile.zoomIn.name")}
      onPress={() => zoomBy(1)}
    />
  );
}

export function ZoomOutTile() {
  const { t } = useTranslation("cockpit");
  const { zoomBy } = useZoom();
  return (
    <TileButton
      liveOnly={false}
      icon={Minus}
      label={t("tile.zoomOut.name")}
      onPress={() => zoomBy(-1)}
    />
  );
}

export function MuteTile() {
  const { t } = useTranslation("cockpit");
  const [muted, setMuted] = useMute();
  return (
    <TileButton
      role="switch"
      aria-checked={muted}
      icon={muted ? VolumeOff : Volume}
      active={muted}
      label={t("tile.mute.name")}
      onPress={() => setMuted(!muted)}
    />
  );
}

export function LockTile() {
  const { t } = useTranslation("cockpit");
  const controls = useContext(CockpitControlsContext);
  return <TileButton icon={Lock} label={t("tile.lock.name")} onPress={controls?.lock} />;
}

export function NextPageTile() {
  const { t } = useTranslation("cockpit");
  const { turnPage } = usePage();
  return (
    <TileButton
      liveOnly={false}
      icon={ChevronsRight}
      label={t("tile.nextPage.name")}
      onPress={turnPage}
    />
  );
}
