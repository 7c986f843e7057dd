import { callerOf, PASSWORD, registerPilot } from "@apps/backend/testing/testApi";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";

import { signIn, signInAsNew } from "../helpers/account";
import { openApp, pickFiles, press } from "../helpers/app";
import { saveLayout } from "../helpers/cockpit";
import { installReceiver, sendFixes } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

/** Takeoff is detected at the fix with this index. */
const TAKEOFF = 10;
const glide = (sec, options) =>
  scriptedTrack([{ sec, kmh: 35, climbMs: -1 }], { startT: Date.now() - sec * 1000, ...options });

async function armLive(page, mode) {
  await installReceiver(page);
  await openApp(page);
  const pilot = await signInAsNew(page, mode);
  await press(page, "fly.flight");
  const points = async () =>
    (await pilot.call("GET", `/live/${pilot.user.privateToken}`)).json.points;
  return { ...pilot, points };
}

test("check 7: five positions recorded offline arrive as seq 1 to 5, once each", async ({
  page,
  context,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const { points } = await armLive(page, "private");
  await expect(page.getByTestId("live.status")).toHaveText("Live ready");
  const fixes = glide(30).slice(0, TAKEOFF + 5);
  await sendFixes(page, fixes.slice(0, 1));

  await context.setOffline(true);
  await sendFixes(page, fixes.slice(1));
  await expect(page.getByTestId("live.status")).toHaveText("Live queued");
  expect(await points()).toEqual([]);
  await press(page, "live.status");
  await expect(page.getByTestId("live.queued")).toContainText("Your positions are kept");

  await context.setOffline(false);
  await expect
    .poll(async () => (await points()).map(({ seq, t }) => [seq, Date.parse(t)]), {
      timeout: 15_000,
    })
    .toEqual(fixes.slice(TAKEOFF).map(({ t }, index) => [index + 1, t]));
  await expect(page.getByTestId("live.status")).toHaveText("Live");
  await expect(page.getByTestId("live.queued")).toBeHidden();
});

test("check 8: a position with no altitude is sent as null; a 403 then stops only live tracking", async ({
  page,
  guard,
}) => {
  guard.allow(/403/);
  await armLive(page, "private");
  const fixes = glide(40).map((fix) => ({ ...fix, gnssAlt: null }));
  const sent = page.waitForRequest("**/live/*/points");
  await sendFixes(page, fixes.slice(0, TAKEOFF + 1));
  expect((await sent).postDataJSON().points).toEqual([
    expect.objectContaining({ seq: 1, alt: null }),
  ]);

  await page.route("**/live/*/points", (route) =>
    route.fulfill({ status: 403, json: { message: "No." } }),
  );
  await sendFixes(page, fixes.slice(TAKEOFF + 1));
  await expect(page.getByTestId("live.status")).toHaveText("Live off");
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
});

test("check 10: a wrong password deletes nothing, and the right one the account", async ({
  page,
  guard,
  glider,
}) => {
  guard.allow(/403/);
  await openApp(page);
  await press(page, "tab.settings", "settings.account", "account.mode.register");
  const email = `${crypto.randomUUID()}@example.org`;
  await page.getByTestId("account.displayName").fill("Pilot A");
  await page.getByTestId("account.email").fill("pilot@");
  await press(page, "account.submit");
  await expect(page.getByText("Enter a full email address.")).toBeVisible();
  await signIn(page, email);
  const login = async () =>
    (await callerOf(glider.url)("POST", "/auth/login", { email, password: PASSWORD })).status;

  await press(page, "account.delete");
  await page.getByTestId("account.password").fill("not my password");
  await press(page, "account.confirm");
  await expect(page.getByTestId("account.fault")).toHaveText("The password is wrong.");
  expect(await login()).toBe(200);

  await page.getByTestId("account.password").fill(PASSWORD);
  await press(page, "account.confirm");
  await expect(page.getByTestId("account.submit")).toBeVisible();
  expect(await login()).toBe(401);
});

test("a flight recorded signed out uploads privately after sign-in", async ({ page, glider }) => {
  await installReceiver(page);
  await openApp(page);
  await press(page, "fly.flight");
  await sendFixes(page, glide(40));
  await page.getByTestId("cockpit.recording").waitFor();
  await press(page, "cockpit.menu", "menu.end");
  await page.getByTestId("upload.title").fill("Evening glide");
  await expect(page.getByTestId("upload.submit")).toHaveText("Upload after sign-in");
  await press(page, "upload.submit");

  const { user, call } = await registerPilot(glider.url);
  await press(page, "tab.settings", "settings.account");
  await signIn(page, user.email);
  await expect
    .poll(async () => (await call("GET", "/flights")).json, { timeout: 15_000 })
    .toMatchObject([{ title: "Evening glide", privacy: "private", origin: "recorded" }]);
});

test("a follower sees the track and both photos of one place; a 401 signs the pilot out and recording goes on", async ({
  page,
  context,
  guard,
}) => {
  guard.allow(/401/);
  const { user, call, points } = await armLive(page, "private");
  const fixes = glide(60);
  await sendFixes(page, fixes.slice(0, 40));
  await expect(page.getByTestId("live.status")).toHaveText("Live");
  await press(page, "cockpit.menu", "menu.edit", "layout.add", "layout.gallery.capture");
  await saveLayout(page);
  const photo = {
    name: "view.jpg",
    mimeType: "image/jpeg",
    buffer: await page.screenshot({ type: "jpeg" }),
  };
  const pins = async () => (await points()).filter(({ mediaUrl }) => mediaUrl);
  for (const count of [1, 2]) {
    await pickFiles(page, "live.capture", [photo]);
    await expect.poll(pins).toHaveLength(count);
  }

  // A second tab has no database and so no account.
  const follower = await context.newPage();
  const asksForNew = follower.waitForRequest(/after=32/);
  await follower.goto(`/app/follow/${user.privateToken}`);
  await expect(follower.getByTestId("follow.altitude")).toContainText(
    `${Math.round(fixes[39].gnssAlt)}`,
  );
  const [covered, topmost] = await pins();
  const shown = (mediaUrl: string) =>
    follower.getByRole("dialog").locator(`img[src$="${mediaUrl}"]`);
  await follower.getByTestId("follow.pin").last().click();
  await expect(shown(topmost.mediaUrl)).toHaveJSProperty("naturalWidth", 360);
  await press(follower, "follow.previous");
  await expect(shown(covered.mediaUrl)).toHaveJSProperty("naturalWidth", 360);
  expect((await asksForNew).headers()).not.toHaveProperty("authorization");
  await follower.close();

  await call("POST", "/account/password", { password: PASSWORD, newPassword: "changed elsewhere" });
  await sendFixes(page, fixes.slice(40));
  await expect(page.getByTestId("live.status")).toHaveText("Live off");
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
});

test("points after a landing are held until Continue, and Resume carries on the track", async ({
  page,
}) => {
  const { points } = await armLive(page, "private");
  const legs = [{ sec: 60, kmh: 35, climbMs: -1 }, { sec: 120 }, { sec: 40, kmh: 35, climbMs: 1 }];
  const fixes = scriptedTrack(legs, { startT: Date.now() - 220_000 });
  const sent = async () => (await points()).length;
  await sendFixes(page, fixes.slice(0, 170));
  await expect(page.getByTestId("live.status")).toHaveText("Live held");
  await expect.poll(sent).toBeGreaterThanOrEqual(60 - TAKEOFF);
  expect(await sent()).toBeLessThan(120);

  await press(page, "live.status", "live.continue", "sheet.close");
  await expect.poll(sent).toBe(170 - TAKEOFF);
  await press(page, "cockpit.menu", "menu.end", "upload.resume");
  await sendFixes(page, fixes.slice(170));
  await expect.poll(sent).toBeGreaterThan(170);
});
