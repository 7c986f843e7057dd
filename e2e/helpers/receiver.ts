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
  await page.waitForFunction(() => locationWatches.size > 0);
  await page.evaluate((json) => {
    for (const { t, lat, lon, gnssAlt = null, speed = null, heading = null } of JSON.parse(json)) {
      const position = {
        timestamp: t,
        coords: {
          latitude: lat,
          longitude: lon,
          accuracy: 4,
          altitude: gnssAlt,
          altitudeAccuracy: gnssAlt === null ? null : 5,
          speed,
          heading,
          toJSON: () => {},
        },
        toJSON: () => {},
      };
      for (const onPosition of locationWatches.values()) onPosition(position);
    }
  }, JSON.stringify(fixes));
}

export function isReceiverOn(page: Page): Promise<boolean> {
  return page.evaluate(() => locationWatches.size > 0);
}
