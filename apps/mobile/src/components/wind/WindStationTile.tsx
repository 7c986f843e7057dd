import { distanceM, type LatLon } from "@packages/domain/geo/sphere";
import { peakKmh } from "@packages/domain/wind/conditions";
import { briefCredits } from "@packages/domain/wind/providers";
import { boxAround, boxOfPoints, coverageBox } from "@packages/domain/wind/requestBox";
import type { WindStation } from "@packages/domain/wind/station";
import { nearestStation } from "@packages/domain/wind/stationList";
import { useTranslation } from "react-i18next";

import { DASHES } from "@/format/format";
import { joined } from "@/format/joined";
import { stationDistance, stationWording } from "@/format/windWording";
import { useFormat } from "@/hooks/useFormat";
import { useInstrumentSource } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { useAppSelector } from "@/store/hooks";
import { gustLimitKmhPreference, gustWarningPreference } from "@/store/wind/windPreferences";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { TileValue } from "../cockpit/tile/TileValue";
import { useTile } from "../cockpit/tile/useTile";
import { TileCredit } from "./TileCredit";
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

type Shown = { station: WindStation; position: LatLon | null; now: number; credit: string };

function StationTile({ station, position, now, credit }: Shown) {
  const { t } = useTranslation("wind");
  const format = useFormat();
  const { unit } = useTile();
  const warns = useAppSelector(gustWarningPreference.select);
  const limitKmh = useAppSelector(gustLimitKmhPreference.select);
  const words = stationWording(format, station, now, unit);
  const away = stationDistance(format, position && distanceM(position, station));
  // A small tile drops its footer and the end of its label, so "stale" leads the label.
  return (
    <TileFrame
      label={joined(words.stale && t("stale"), station.name)}
      footer={joined(words.direction, words.age, away)}
      tone={warns && !words.stale && peakKmh(station) > limitKmh ? "warning" : "plain"}
    >
      <TileCredit text={credit}>
        <TileValue
          value={words.figures}
          unit={words.mean.unit}
          color={words.stale ? "muted" : "ink"}
          symbol={(size) => <WindArrow reading={station} stale={words.stale} size={size} />}
        />
      </TileCredit>
    </TileFrame>
  );
}

function LiveTile() {
  const { t } = useTranslation("wind");
  const { wind, position, station } = useTileStation();
  if (station)
    return (
      <StationTile
        station={station}
        position={position}
        now={wind.now}
        credit={briefCredits([station])}
      />
    );
  const fault = wind.answer?.fault;
  return <EmptyTile message={wind.answer && t(fault ? `fault.${fault}` : "noStations")} />;
}

function ExampleTile({ station }: { station: WindStation }) {
  const fix = useInstrument(({ tracker }) => tracker.fix);
  return fix ? (
    <StationTile station={station} position={fix} now={fix.t} credit="" />
  ) : (
    <EmptyTile />
  );
}

/** Today's wind says nothing about a replayed flight. */
export function WindStationTile() {
  const { live, scenery } = useInstrumentSource();
  if (scenery) return <ExampleTile station={scenery.station} />;
  return live ? <LiveTile /> : <EmptyTile />;
}
