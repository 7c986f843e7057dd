import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Footprints from "lucide-react-native/icons/footprints";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Lock from "lucide-react-native/icons/lock";
import VolumeOff from "lucide-react-native/icons/volume-x";
import Wind from "lucide-react-native/icons/wind";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { usePreference } from "@/hooks/usePreference";
import { useAppSelector } from "@/store/hooks";
import { PRACTICE_SPEEDS, practiceSpeedPreference } from "@/store/recording/recordingPreferences";
import { endRequested, startNowRequested } from "@/store/recording/recordingSlice";
import { menuIds } from "@/testIds/cockpit";
import { Button } from "../common/Button";
import { Row } from "../common/Row";
import { Segmented } from "../common/Segmented";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";
import { MessengerRow } from "../messenger/MessengerRow";
import { useMute } from "./useMute";

type Command = "startNow" | "race" | "edit" | "weather" | "lock" | "home";

export function FlightMenu({ onLock, onClose }: { onLock: () => void; onClose: () => void }) {
  const { t } = useTranslation("cockpit");
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const flight = useAppSelector((state) => state.recording.flight);
  const unsaved = useAppSelector((state) => state.layout.history.draft !== null);
  const [speed, setSpeed] = usePreference(practiceSpeedPreference);
  const [muted, setMuted] = useMute();

  const closing = (act: () => void) => () => {
    onClose();
    act();
  };
  const item = (name: Command, icon: LucideIcon, act: () => void, detail?: string) => (
    <Row
      icon={icon}
      title={t(`menu.${name}`)}
      detail={detail}
      trailing={null}
      onPress={closing(act)}
      testID={menuIds[name]}
    />
  );
  // At the top, far from where the finger has just pressed Menu.
  const end = (
    <Button
      large
      variant="danger"
      icon={CircleStop}
      label={t("menu.end")}
      onPress={closing(() => dispatch(endRequested()))}
      testID={menuIds.end}
    />
  );

  return (
    <Sheet title={t("tile.menu.name")} onClose={onClose}>
      {flight && end}
      {flight?.state === "armed" &&
        item("startNow", CircleDot, () => dispatch(startNowRequested()))}
      {flight?.origin === "practice" && (
        <Segmented
          choices={PRACTICE_SPEEDS}
          value={speed}
          labelOf={(times) => `${times}×`}
          onChange={setSpeed}
        />
      )}
      {flight?.kind === "hikefly" &&
        item("race", Footprints, () => navigation.navigate("HikeRace"))}
      {item(
        "edit",
        LayoutGrid,
        () => navigation.navigate("LayoutEditor"),
        unsaved ? t("menu.unsaved") : undefined,
      )}
      <MessengerRow onOpen={onClose} />
      {item("weather", Wind, () => navigation.navigate("Weather"))}
      <SwitchRow
        icon={VolumeOff}
        title={t("tile.mute.name")}
        value={muted}
        onChange={setMuted}
        testID={menuIds.mute}
      />
      {item("lock", Lock, onLock)}
      {item(
        "home",
        House,
        () => navigation.navigate("Home", undefined, { pop: true }),
        flight ? t("menu.goesOn") : undefined,
      )}
    </Sheet>
  );
}
