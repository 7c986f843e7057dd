import { awaitsGround } from "@packages/domain/hazards/hazards";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { encounterWords } from "@/format/airspaceWords";
import { DASHES } from "@/format/format";
import { useFormat } from "@/hooks/useFormat";
import { hasFreshFix, useReading } from "@/instruments/useReading";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { TileValue } from "../cockpit/tile/TileValue";

const SYMBOLS = { above: ArrowUp, below: ArrowDown, beside: MoveHorizontal, around: TriangleAlert };

export function NextAirspaceTile() {
  const { t } = useTranslation(["airspace", "cockpit"]);
  const format = useFormat();
  const shown = useReading((tracker, nowT) => {
    const { next, covered, activationUnknown } = tracker.hazards;
    const blank = {
      name: "",
      lies: null,
      level: 0,
      value: DASHES,
      unit: "",
      message: "",
      note: "",
    };
    if (!hasFreshFix(tracker, nowT)) return blank;
    if (next?.approximate && awaitsGround(tracker.hazards, nowT)) return blank;
    const doubt = activationUnknown ? t("activationUnknown") : covered ? "" : t("noAirspace");
    if (!next) return { ...blank, message: doubt || t("clear") };
    const { measure, words } = encounterWords(next, format);
    return {
      name: next.name,
      lies: next.lies,
      level: next.level,
      value: measure ? `${next.approximate ? "≈" : ""}${measure.value}` : words,
      unit: measure ? `${measure.unit} ${words}`.trim() : "",
      message: "",
      note: activationUnknown ? doubt : next.approximate ? t("approximate") : "",
    };
  });
  const Icon = shown.lies && SYMBOLS[shown.lies];
  return (
    <TileFrame
      label={shown.name || t("cockpit:tile.nextAirspace.name")}
      footer={shown.note || undefined}
      tone={shown.level >= 3 ? "danger" : shown.level > 0 ? "warning" : "plain"}
    >
      {shown.message ? (
        <TileMessage text={shown.message} />
      ) : (
        <TileValue
          value={shown.value}
          unit={shown.unit}
          symbol={
            Icon ? (size, color) => <Icon size={size} color={color} strokeWidth={3} /> : undefined
          }
        />
      )}
    </TileFrame>
  );
}
