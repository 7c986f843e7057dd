import { createPressureHistory } from "@packages/domain/altitude/pressureHistory";
import { gnssAltitude } from "@packages/domain/altitude/references";
import { loadGeoid } from "@packages/domain/geo/geoid";
import type { Fix } from "@packages/domain/track/fix";
import type { PressureSample } from "@packages/domain/tracker/samples";
import type { BarometerAccess, BarometerPort } from "@packages/platform/barometer";
import type { LocationPort, LocationReading } from "@packages/platform/location";

import { createReceiverClock } from "./receiverClock";

type Dependencies = {
  location: LocationPort;
  barometer: BarometerPort;
  /** Whether readings now arrive as they are taken, which in the background they may not. */
  isPrompt: () => boolean;
  onPressure: (sample: PressureSample) => void;
  onBarometer: (access: BarometerAccess) => void;
  onLocation: (working: boolean) => void;
};

/** The phone's receiver and barometer as one source of fixes with both altitudes. */
export function createSensors({
  location,
  barometer,
  isPrompt,
  onPressure,
  onBarometer,
  onLocation,
}: Dependencies) {
  const pressures = createPressureHistory();
  const clock = createReceiverClock();
  let barometerStarted = false;

  function addPressure(reading: PressureSample): void {
    const sample = { ...reading, t: reading.t - clock.phoneAheadMs() };
    pressures.add(sample);
    onPressure(sample);
  }

  /** The one place where a receiver's height becomes an altitude above the geoid. */
  async function geoidConversion() {
    if (location.altitudeReference === "geoid") {
      return (_lat: number, _lon: number, metres: number | null) => gnssAltitude(metres);
    }
    // A browser that is offline may lack the grid. The position is worth more than the altitude.
    return loadGeoid().catch(() => () => null);
  }

  return {
    addPressure,

    async fixesOf(readings: LocationReading[]): Promise<Fix[]> {
      const newest = readings.at(-1);
      if (newest) clock.noteDelay(Date.now() - newest.t, isPrompt());
      const toGnssAltitude = await geoidConversion();
      return readings.map(({ altitudeM, ...reading }) => ({
        kind: "fix",
        ...reading,
        gnssAlt: toGnssAltitude(reading.lat, reading.lon, altitudeM),
        baroAlt: pressures.altitudeAt(reading.t),
      }));
    },

    async start(): Promise<void> {
      // Not awaited: iOS may show its motion prompt, and recording must not wait for an answer.
      if (!barometerStarted) void barometer.start(addPressure).then(onBarometer);
      barometerStarted = true;
      onLocation(
        await location.start().then(
          () => true,
          () => false,
        ),
      );
    },

    async stop(): Promise<void> {
      barometer.stop();
      barometerStarted = false;
      await location.stop().catch(() => {});
    },
  };
}
