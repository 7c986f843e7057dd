import { PASSWORD, registerPilot } from "@apps/backend/testing/testApi";
import type { Page } from "@playwright/test";

import { press } from "./app";

/** Fills in the form on screen, and waits until it has gone. */
export async function signIn(page: Page, email: string): Promise<void> {
  const field = (id: string) => page.getByTestId(id).filter({ visible: true });
  await field("account.email").fill(email);
  await field("account.password").fill(PASSWORD);
  await press(page, "account.submit");
  await field("account.submit").waitFor({ state: "detached" });
}

/** From Home, signs in as a new pilot and comes back to Fly. `call` reaches the API as them. */
export async function signInAsNew(page: Page, liveMode: "off" | "private" | "public" = "off") {
  const pilot = await registerPilot(new URL(page.url()).origin);
  await press(page, "tab.settings", "settings.live");
  await signIn(page, pilot.user.email);
  await press(page, `live.mode.${liveMode}`, "page.back", "tab.fly");
  return pilot;
}
