import { trueAltM } from "@packages/domain/airspace/heights";
import { awaitsGround } from "@packages/domain/hazards/hazards";
import { pilotOf } from "@packages/domain/hazards/pilot";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { hasFreshFix, useReading } from "@/instruments/useReading";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { TileValue } from "../cockpit/tile/TileValue";
import { useTile } from "../cockpit/tile/useTile";

export function HeightAboveGroundTile() {
  const { t } = useTranslation(["cockpit", "airspace"]);
  const format = useFormat();
  const { unit } = useTile();
  const shown = useReading((tracker, nowT) => {
    const { groundM } = tracker.hazards;
    const pilot = hasFreshFix(tracker, nowT) ? pilotOf(tracker, groundM) : null;
    const altM = pilot && trueAltM(pilot);
    const heightM = altM === null || groundM === null ? null : Math.max(0, altM - groundM);
    const noGround = pilot !== null && groundM === null && !awaitsGround(tracker.hazards, nowT);
    return {
      ...format.altitude(heightM, { unit }),
      noGround,
      rough: heightM !== null && pilot?.seaAltM === null,
    };
  });
  const note = shown.rough ? t("airspace:approximate") : undefined;
  return (
    <TileFrame label={t("tile.heightAboveGround.name")} footer={note}>
      {shown.noGround ? (
        <TileMessage text={t("airspace:noTerrain")} />
      ) : (
        <TileValue value={shown.value} unit={shown.unit} />
      )}
    </TileFrame>
  );
}
