import { readSample } from "@packages/domain/testing/samples";

import type { Replies } from "./standIn";

export const recording = (name: string) => readSample(`wind/${name}`);

/** One recorded reply for every path that has a recording. */
export function recordedReplies(): Replies {
  return {
    meteoswissSites: recording("meteoswiss/ogd-smn_meta_stations_2025.csv"),
    meteoswissValues: recording("meteoswiss/VQHA80_2026-11-06.csv"),
    slfSites: recording("slf/stations_three_2026-11-22.json"),
    slfValues: recording("slf/measurements_WFJ2_2026-11-22.json"),
    geosphereSites: recording("geosphere/metadata_four_2026-11-18.json"),
    geosphereValues: recording("geosphere/current_three_2026-11-18.json"),
    aemetHourly: recording("aemet/step1_envelope_2025-06.json"),
    aemetHourlyData: recording("aemet/step2_datos_2025-06-25.json"),
    arso: recording("arso/observationAms_si_latest_2024-03-07.repaired.xml"),
  };
}
