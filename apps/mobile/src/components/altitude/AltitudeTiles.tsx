import type { SourceStatus } from "@packages/domain/altitude/sourceRules";
import {
  readAltimeter,
  readAltitudeDifference,
  readFlightLevel,
  readGnssAltitude,
  readHeightAboveLaunch,
} from "@packages/domain/tracker/readings";
import { useTranslation } from "react-i18next";

import { useTile } from "@/components/cockpit/tile/useTile";
import { useFormat } from "@/hooks/useFormat";
import { useReading } from "@/instruments/useReading";
import { AltitudeTile } from "./AltitudeTile";

function useWording() {
  const { t } = useTranslation("altitude");
  const format = useFormat();
  const { unit } = useTile();
  return {
    t,
    format,
    height: (metres: number | null, signed = false) => format.altitude(metres, { unit, signed }),
    whyMissing: (status: SourceStatus) => t(`status.${status === "ok" ? "absent" : status}`),
  };
}

export function BaroAltTile() {
  const { t, format, height, whyMissing } = useWording();
  const face = useReading((tracker, nowT) => {
    const altimeter = readAltimeter(tracker, nowT);
    const { qnh, sources } = tracker;
    const setting = qnh ? t("qnhShort", { qnh: format.pressure(qnh.hpa).value }) : t("noQnh");
    return {
      ...height(altimeter),
      note: altimeter === null ? whyMissing(sources.baro.status) : setting,
    };
  });
  return <AltitudeTile label={t("tile.baro")} {...face} />;
}

export function GnssAltTile() {
  const { t, height, whyMissing } = useWording();
  const face = useReading((tracker, nowT) => {
    const gnssAlt = readGnssAltitude(tracker, nowT);
    const note = gnssAlt === null ? whyMissing(tracker.sources.gnss.status) : undefined;
    return { ...height(gnssAlt), note };
  });
  return <AltitudeTile label={t("tile.gnss")} {...face} />;
}

export function FlightLevelTile() {
  const { t, format } = useWording();
  const value = useReading((tracker, nowT) => format.number(readFlightLevel(tracker, nowT)));
  return <AltitudeTile label={t("tile.flightLevel")} note={t("tile.standard")} value={value} />;
}

export function HeightAboveLaunchTile() {
  const { t, height } = useWording();
  const face = useReading((tracker, nowT) => {
    const above = readHeightAboveLaunch(tracker, nowT);
    return {
      ...height(above?.heightM ?? null, true),
      note: above ? t(`source.${above.source}`) : undefined,
    };
  });
  return <AltitudeTile label={t("tile.aboveLaunch")} {...face} />;
}

export function AltitudeDifferenceTile() {
  const { t, height } = useWording();
  const face = useReading((tracker, nowT) => {
    const differenceM = readAltitudeDifference(tracker, nowT);
    const note = differenceM !== null && !tracker.qnh ? t("noQnh") : undefined;
    return { ...height(differenceM, true), note };
  });
  return <AltitudeTile label={t("difference")} {...face} />;
}
