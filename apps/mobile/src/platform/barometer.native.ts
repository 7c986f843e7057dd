import { PHONE_BAROMETER } from "@packages/domain/altitude/pressureSample";
import { createUptimeClock } from "@packages/domain/altitude/uptimeClock";
import type { BarometerAccess, BarometerPort } from "@packages/platform/barometer";
import { Barometer, Pedometer } from "expo-sensors";
import { Platform } from "react-native";

const INTERVAL_MS = 100;

let subscription: { remove(): void } | null = null;
/** Counts stops, so that one during the permission dialog is not overtaken by its start. */
let stops = 0;

async function requestAccess(): Promise<BarometerAccess> {
  if (!(await Barometer.isAvailableAsync())) return "unavailable";
  if (Platform.OS !== "ios") return "granted";
  // The barometer's own request always answers "granted"; the pedometer's asks for Motion.
  return (await Pedometer.requestPermissionsAsync()).granted ? "granted" : "denied";
}

export const barometer: BarometerPort = {
  async start(onSample) {
    barometer.stop();
    const stopsBefore = stops;
    const access = await requestAccess().catch((): BarometerAccess => "unavailable");
    if (access !== "granted" || stops !== stopsBefore) return access;

    const toEpochMs = createUptimeClock();
    Barometer.setUpdateInterval(INTERVAL_MS);
    subscription = Barometer.addListener(({ pressure, timestamp }) => {
      const t = toEpochMs(timestamp, Date.now());
      onSample({ kind: "pressure", t, hpa: pressure, source: PHONE_BAROMETER });
    });
    return access;
  },

  stop() {
    stops++;
    subscription?.remove();
    subscription = null;
  },
};
