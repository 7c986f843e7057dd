import { qnhForHeight } from "../altitude/atmosphere";
import { SECOND_MS } from "../time/durations";
import type { Fix } from "../track/fix";
import { JITTER_MS, type Recent } from "./recent";
import type { QnhInput } from "./samples";

export type Qnh = { readonly hpa: number; readonly origin: QnhInput["origin"] | "auto" };

const SETTLING_MS = 10 * SECOND_MS;
const SETTLED_RANGE_M = 4;
const SETTLED_ACCURACY_M = 15;

/** The QNH that GNSS implies, once it has kept step with the barometer for some seconds. */
export function settledQnh(recent: Recent, fix: Fix): Qnh | null {
  if (fix.baroAlt === null || (fix.altAccuracyM ?? 0) > SETTLED_ACCURACY_M) return null;
  const gapsM: number[] = [];
  for (const { t, baroAlt, gnssAlt } of [...recent].reverse()) {
    if (baroAlt === null || gnssAlt === null) return null;
    gapsM.push(gnssAlt - baroAlt);
    if (fix.t - t < SETTLING_MS - JITTER_MS) continue;
    if (Math.max(...gapsM) - Math.min(...gapsM) > SETTLED_RANGE_M) return null;
    const meanGapM = gapsM.reduce((sum, gapM) => sum + gapM) / gapsM.length;
    const hpa = qnhForHeight(fix.baroAlt, fix.baroAlt + meanGapM);
    return hpa === null ? null : { hpa, origin: "auto" };
  }
  return null;
}
