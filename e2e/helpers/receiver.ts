import { loadGeoid } from "@packages/domain/geo/geoid";
import type { Fix } from "@packages/domain/track/fix";
import type { Page } from "@playwright/test";

type ReceiverFix = Pick<Fix, "t" | "lat" | "lon"> &
  Partial<Record<"gnssAlt" | "speed" | "heading", number | null>>;

declare global {
  var locationWatches: Map<number, PositionCallback>;
}

/**
 * Replaces the browser's receiver with one whose fixes carry their own times, so that an hour of
 * flight takes a moment. Call it before opening the app.
 */
export async function installReceiver(page: Page): Promise<void> {
  await page.addInitScript(() => {
    let lastId = 0;
    globalThis.locationWatches = new Map();
    navigator.geolocation.watchPosition = (onPosition) => {
      locationWatches.set(++lastId, onPosition);
      return lastId;
    };
    navigator.geolocation.clearWatch = (id) => void locationWatches.delete(id);
  });
}

export async function sendFixes(page: Page, fixes: readonly ReceiverFix[]): Promise<void> {
  // Browsers give heights above the ellipsoid.
  const toGnssAltitude = await loadGeoid();
  const readings = fixes.map(({ gnssAlt = null, ...fix }) => ({
    ...fix,
    altitude: gnssAlt === null ? null : gnssAlt - Number(toGnssAltitude(fix.lat, fix.lon, 0)),
  }));
  await page.waitForFunction(() => locationWatches.size > 0);
  await page.evaluate((json) => {
    for (const { t, lat, lon, altitude, speed = null, heading = null } of JSON.parse(json)) {
      const position = {
        timestamp: t,
        coords: {
          latitude: lat,
          longitude: lon,
          accuracy: 4,
          altitude,
          altitudeAccuracy: altitude === null ? null : 5,
          speed,
          heading,
          toJSON() {},
        },
        toJSON() {},
      };
      for (const onPosition of locationWatches.values()) onPosition(position);
    }
  }, JSON.stringify(readings));
}

export function isReceiverOn(page: Page): Promise<boolean> {
  return page.evaluate(() => locationWatches.size > 0);
}
