import { distanceM } from "@packages/domain/geo/sphere";
import { peakKmh } from "@packages/domain/wind/conditions";
import { boxAround, boxOfPoints, coverageBox } from "@packages/domain/wind/requestBox";
import { nearestStation } from "@packages/domain/wind/stationList";
import { useTranslation } from "react-i18next";

import { DASHES } from "@/format/format";
import { joined, stationDistance, stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { useIsLive } from "@/instruments/source";
import { useAppSelector } from "@/store/hooks";
import { gustLimitKmhPreference, gustWarningPreference } from "@/store/wind/windPreferences";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { TileValue } from "../cockpit/tile/TileValue";
import { useTile } from "../cockpit/tile/useTile";
import { useFlightPosition } from "./usePilotPosition";
import { useWind } from "./useWind";
import { WindArrow } from "./WindArrow";

function useTileStation() {
  const chosenId = useTile().options?.stationId;
  const chosen = useAppSelector((state) => state.wind.stations[`${chosenId}`]);
  const position = useFlightPosition();
  const chosenBox = chosen ? boxOfPoints([chosen]) : coverageBox(null);
  const wind = useWind(chosenId ? chosenBox : position && boxAround(position));
  const nearest = () => position && nearestStation(wind.stations, position, wind.now);
  return { wind, position, station: chosenId ? chosen : nearest() };
}

function EmptyTile({ message }: { message?: string }) {
  const { t } = useTranslation("cockpit");
  return (
    <TileFrame label={t("tile.windStation.name")}>
      {message ? <TileMessage text={message} /> : <TileValue value={DASHES} />}
    </TileFrame>
  );
}

function LiveTile() {
  const { t } = useTranslation("wind");
  const format = useFormat();
  const { unit } = useTile();
  const { wind, position, station } = useTileStation();
  const warns = useAppSelector(gustWarningPreference.select);
  const limitKmh = useAppSelector(gustLimitKmhPreference.select);
  if (!station) {
    const fault = wind.answer?.fault;
    return <EmptyTile message={wind.answer && t(fault ? `fault.${fault}` : "noStations")} />;
  }

  const words = stationWording(format, station, wind.now, unit);
  const away = stationDistance(format, position && distanceM(position, station));
  // A small tile drops its footer and the end of its label, so "stale" leads the label.
  return (
    <TileFrame
      label={joined(words.stale && t("stale"), station.name)}
      footer={joined(words.direction, words.age, away)}
      tone={warns && !words.stale && peakKmh(station) > limitKmh ? "warning" : "plain"}
    >
      <TileValue
        value={words.figures}
        unit={words.mean.unit}
        color={words.stale ? "muted" : "ink"}
        symbol={(size) => <WindArrow reading={station} stale={words.stale} size={size} />}
      />
    </TileFrame>
  );
}

/** Today's wind says nothing about a replayed flight. */
export function WindStationTile() {
  return useIsLive() ? <LiveTile /> : <EmptyTile />;
}
