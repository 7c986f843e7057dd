import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import type { Fix } from "@packages/domain/track/fix";
import type { Page } from "@playwright/test";

import { openApp, press } from "./app";
import { installReceiver } from "./receiver";

/** A straight glide that ends now. */
export function flying(sec: number): Fix[] {
  return scriptedTrack([{ sec, kmh: 35, climbMs: -0.3 }], { startT: Date.now() - sec * 1000 });
}

/** Presses Fly on a fresh install with the scripted receiver. */
export async function arm(page: Page): Promise<void> {
  await installReceiver(page);
  await openApp(page);
  await press(page, "fly.flight");
}
