import { BUILT_IN_IDS, builtInPage } from "@packages/domain/layout/builtIns";
import type { Layout } from "@packages/domain/layout/layout";
import { writeLayout } from "@packages/domain/layout/layoutFile";
import type { Locator, Page } from "@playwright/test";

import { pickFiles, press } from "./app";

export const EVERY_SCREEN: Layout = { pages: BUILT_IN_IDS.map(builtInPage) };

export function layoutFile(text: string) {
  return [{ name: "layout.json", mimeType: "application/json", buffer: Buffer.from(text) }];
}

/** From the cockpit: imports a layout and returns. */
export async function flyWithLayout(page: Page, layout: Layout): Promise<void> {
  await press(page, "cockpit.menu", "menu.edit", "layout.earlier");
  await pickFiles(page, "layout.import", layoutFile(writeLayout(layout)));
  await saveLayout(page);
}

/** The editor stays until the save is on disk, and a press on one of its tiles would only select it. */
export async function saveLayout(page: Page): Promise<void> {
  await press(page, "layout.save");
  await page.getByTestId("layout.editor").waitFor({ state: "detached" });
}

/** A finger's stroke from an element's middle, with timestamps that give it a steady speed. */
export async function stroke(target: Locator, dx: number, dy: number): Promise<void> {
  await target.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  const session = await target.page().context().newCDPSession(target.page());
  const steps = 8;
  const startSec = Date.now() / 1000;
  for (let step = 0; step <= steps + 1; step++) {
    const point = {
      x: x + width / 2 + (dx * step) / steps,
      y: y + height / 2 + (dy * step) / steps,
    };
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : step > steps ? "touchEnd" : "touchMove",
      touchPoints: step > steps ? [] : [point],
      timestamp: startSec + step * 0.016,
    });
  }
  await session.detach();
}
