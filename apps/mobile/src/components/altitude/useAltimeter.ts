import { pressureOfAltitude } from "@packages/domain/altitude/atmosphere";
import { PHONE_BAROMETER } from "@packages/domain/altitude/pressureSample";
import type { AltitudeSource } from "@packages/domain/altitude/sourceRules";
import {
  readAltimeter,
  readAltitudeDifference,
  readGnssAltitude,
  readPressureAltitude,
} from "@packages/domain/tracker/readings";
import type { TrackerState } from "@packages/domain/tracker/tracker";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { useReading } from "@/instruments/useReading";
import { useAppSelector } from "@/store/hooks";

export type SourceFacts = {
  value: string;
  unit: string;
  origin: string;
  /** Pressure or accuracy; or why there is no reading. */
  detail: string;
  age: string;
};

/** What the altimeter sheet says of both sources. */
export function useAltimeter() {
  const { t } = useTranslation("altitude");
  const format = useFormat();
  const access = useAppSelector((state) => state.altitude.barometer);
  const practice = useAppSelector((state) => state.recording.flight?.origin === "practice");

  const ageOf = (sampleT: number, nowT: number) =>
    sampleT > 0 ? t("age", { age: format.age(nowT - sampleT) }) : "";
  const whyMissing = ({ sources }: TrackerState, source: AltitudeSource) => {
    const { status } = sources[source];
    return t(`status.${status === "ok" ? "absent" : status}`);
  };

  const baro = useReading((tracker, nowT): SourceFacts => {
    const baroAlt = readPressureAltitude(tracker, nowT);
    const { source = PHONE_BAROMETER, t: sampleT } = tracker.barometer?.sample ?? {};
    const pressure = baroAlt === null ? null : pressureOfAltitude(baroAlt);
    return {
      ...format.altitude(readAltimeter(tracker, nowT)),
      origin: source === PHONE_BAROMETER ? t(practice ? "from.practice" : "from.phone") : source,
      detail: pressure === null ? whyMissing(tracker, "baro") : finePressure(format, pressure),
      age: ageOf(sampleT ?? tracker.sources.baro.t, nowT),
    };
  });

  const gnss = useReading((tracker, nowT): SourceFacts => {
    const gnssAlt = readGnssAltitude(tracker, nowT);
    const accuracy = t("accuracy", {
      within: format.altitude(tracker.fix?.altAccuracyM ?? null).text,
    });
    return {
      ...format.altitude(gnssAlt),
      origin: t(practice ? "from.practice" : "from.satellites"),
      detail: gnssAlt === null ? whyMissing(tracker, "gnss") : accuracy,
      age: ageOf(tracker.sources.gnss.t, nowT),
    };
  });

  const overall = useReading((tracker, nowT) => ({
    difference: format.altitude(readAltitudeDifference(tracker, nowT), { signed: true }).text,
    hasBaro: readPressureAltitude(tracker, nowT) !== null,
    qnh: tracker.qnh,
  }));

  const refusal = !overall.hasBaro && !practice && access !== "granted" ? access : null;
  return { baro, gnss, ...overall, refusal };
}

/** To a tenth of a hectopascal, which is about a metre. */
export function finePressure(format: ReturnType<typeof useFormat>, hpa: number): string {
  return format.pressure(hpa, { decimals: format.units.pressure === "hPa" ? 1 : 2 }).text;
}
