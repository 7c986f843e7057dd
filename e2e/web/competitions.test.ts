import { glideUpload, registerPilot } from "@apps/backend/testing/testApi";
import {
  createCompetition,
  publishTask,
  textDraft,
  trackUpload,
} from "@apps/backend/testing/testCompetition";
import { makeTask, NOON, ORIGIN } from "@packages/domain/task/testing/tasks";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import type { Page } from "@playwright/test";

import { signInAsNew } from "../helpers/account";
import { openApp, press } from "../helpers/app";
import { installReceiver } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

/** Keeps each sound that the app plays, and still plays it. */
function listenForSounds(page: Page) {
  return page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    globalThis.played = [];
    HTMLMediaElement.prototype.play = function () {
      played.push(this);
      return play.call(this);
    };
  });
}

const sirens = (page: Page) =>
  page.evaluate(() =>
    played
      .filter(({ src }) => src.includes("siren"))
      .map(({ paused }) => (paused ? "stopped" : "sounding")),
  );

async function write(page: Page, text: string) {
  await shown(page, "messenger.text").fill(text);
  await press(page, "messenger.send");
}

test("check 11: an urgent message sounds the siren and shows a card in the pilot's theme", async ({
  page: pilot,
  browser,
  baseURL,
  guard,
}) => {
  const context = await browser.newContext({ baseURL });
  await guard.watch(context);
  const director = await context.newPage();
  await Promise.all([
    listenForSounds(pilot),
    installReceiver(pilot),
    pilot.context().grantPermissions(["geolocation"]),
  ]);
  const [{ call }] = await Promise.all(
    [director, pilot].map((page) => openApp(page).then(() => signInAsNew(page))),
  );

  await press(director, "tab.tasks", "tasks.lists.competition", "competition.create");
  await shown(director, "competition.name").fill("Club open");
  await press(director, "competition.submit", "competition.messenger");
  const [{ code }] = (await call("GET", "/competitions")).json;
  await pilot.goto(`/app/join/${code}`);
  await press(pilot, "competition.submit", "competition.messenger");
  await expect(shown(pilot, "messenger.text")).toBeVisible();
  await expect(shown(pilot, "messenger.urgent")).toHaveCount(0);
  await press(pilot, "page.back", "page.back", "tab.fly", "fly.flight");
  await expect(shown(pilot, "cockpit.menu")).toBeVisible();

  for (const colorScheme of ["light", "dark"]) {
    await pilot.emulateMedia({ colorScheme });
    await press(director, "messenger.urgent");
    await write(director, `Land now, ${colorScheme}`);
    const card = shown(pilot, "alert.card");
    await expect(card).toContainText(`Land now, ${colorScheme}`);
    await expect.poll(() => sirens(pilot)).toContain("sounding");
    const ground = await card.evaluate((element) => getComputedStyle(element).backgroundColor);
    const green = Number(ground.match(/\d+/g)[1]);
    expect(green > 128 ? "light" : "dark").toBe(colorScheme);
    await press(pilot, "alert.dismiss");
    await expect(card).toHaveCount(0);
    await expect.poll(() => sirens(pilot)).not.toContain("sounding");
  }
  expect(await sirens(pilot)).toHaveLength(2);
  await expect(shown(director, "alert.card")).toHaveCount(0);
  await write(director, "Start moved to 13:15");
  await expect(pilot.getByRole("status")).toHaveText("Start moved to 13:15");
  await press(pilot, "cockpit.menu");
  await expect(shown(pilot, "competition.messenger")).toContainText("Start moved to 13:15");
  await press(pilot, "competition.messenger");
  await expect(shown(pilot, "messenger.message")).toHaveCount(3);
  await context.close();
});

test("a pilot reads tasks and results offline, and arranges a retrieve", async ({
  page,
  context,
  baseURL,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 46.51234, longitude: 8.04321 });
  await openApp(page);
  const pilot = await signInAsNew(page);
  const director = await registerPilot(baseURL, "Director");
  const { code, path } = await createCompetition(director);
  const task = makeTask({ id: crypto.randomUUID(), anyDay: false });
  await director.call("POST", `${path}/tasks`, task);
  const fixes = scriptedTrack([{ sec: 650, kmh: 36 }], { start: ORIGIN, startT: NOON });
  await pilot.call("POST", "/flights", trackUpload(fixes, { taskId: task.id }));

  await press(page, "tab.tasks", "tasks.lists.competition", "competition.join");
  await shown(page, "competition.code").fill(code.toLowerCase());
  await press(page, "competition.submit", "competition.results");
  await expect(shown(page, "competition.result")).toContainText(/1\. Pilot A.*Goal/);

  await context.setOffline(true);
  await press(page, "page.back", "competition.results");
  await expect(shown(page, "competition.result")).toContainText("Pilot A");
  await press(page, "page.back", "competition.task");
  await expect(page.getByRole("heading", { name: task.name })).toBeVisible();
  await press(page, "page.back", "competition.messenger");
  await write(page, "Landed by the church");
  await context.setOffline(false);

  await press(page, "messenger.driverCard");
  await shown(page, "messenger.vehicle").fill("Blue van");
  await shown(page, "messenger.seats").fill("7");
  await press(page, "messenger.post", "messenger.location");
  await expect(shown(page, "messenger.driver")).toHaveText(/Pilot A.*Blue van.*7.*Seats/);
  await director.call("POST", `${path}/messages`, textDraft("On my way"));
  await expect(shown(page, "messenger.message").filter({ hasText: "On my way" })).toBeVisible();
  await press(page, "messenger.showOnMap");
  await expect(shown(page, "messenger.sentPlace")).toBeVisible();
  await expect(page.getByText("46.51234, 8.04321").filter({ visible: true })).toBeVisible();
  const { json: messages } = await director.call("GET", `${path}/messages`);
  expect(messages.filter(({ byOrganiser }) => !byOrganiser)).toMatchObject([
    { body: "Landed by the church" },
    { payload: { vehicle: "Blue van", seats: 7 } },
    { kind: "location" },
  ]);
});

test("an organiser publishes a route from the guide as a task, corrects and reopens it, and adds an organiser", async ({
  page,
  baseURL,
}) => {
  const other = await registerPilot(baseURL, "Pilot B");
  await other.call(
    "POST",
    "/guide/routes",
    makeTask({ id: crypto.randomUUID(), name: "Ridge run" }),
  );
  await other.call("POST", "/flights", glideUpload(612, { privacy: "public", guide: true }));
  await openApp(page);
  const { path } = await createCompetition(await signInAsNew(page), [other]);

  await press(page, "tab.tasks", "tasks.lists.guide", "guide.records");
  await expect(shown(page, "guide.row").filter({ hasText: "Pilot B" })).toContainText("6.1");
  await press(page, "page.back", "guide.routes", "guide.row");
  await expect(page.getByRole("heading", { name: "Ridge run" })).toBeVisible();
  await press(page, "page.back", "page.back", "tasks.lists.competition", "competition.row");
  await press(page, "competition.publish", "competition.pickTask");
  expect((await other.call("GET", path)).json.tasks).toEqual([]);
  await press(page, "competition.confirmPublish", "competition.task", "task.edit");
  await shown(page, "form.name").fill("Long ridge");
  await press(page, "task.save");
  await expect(shown(page, "task.edit")).toBeVisible();
  await press(
    page,
    "page.back",
    "competition.publish",
    "competition.pickTask",
    "competition.confirmPublish",
  );
  await expect(shown(page, "competition.task")).toHaveText([/Long ridge/]);

  await press(page, "competition.members");
  await page.getByRole("button", { name: "Pilot B" }).click();
  await press(
    page,
    "competition.makeOrganiser",
    "page.back",
    "competition.messenger",
    "messenger.reopen",
  );
  await shown(page, "messenger.deadline").fill("18:30");
  await press(page, "messenger.post");
  await expect(shown(page, "messenger.message")).toContainText(
    /Organiser.*Long ridge is reopened until .* 18:30/,
  );
  await page.setViewportSize({ width: 320, height: 568 });
  const topOf = async (testId) => (await shown(page, testId).boundingBox()).y;
  expect(await topOf("messenger.driverCard")).toBe(await topOf("messenger.urgent"));
  const { json } = await other.call("GET", path);
  expect(json.organiserIds).toContain(other.user.id);
  expect(Date.parse(json.tasks[0].deadline)).toBeGreaterThan(Date.now() - 60_000);
});

test("open results take in later uploads, and a pilot without a track is asked first", async ({
  page,
  baseURL,
}) => {
  await page.clock.install();
  await openApp(page);
  const director = await registerPilot(baseURL, "Director");
  const { path } = await createCompetition(director, [await signInAsNew(page)]);
  const { task, results } = await publishTask(director, path);
  await press(page, "tab.tasks", "tasks.lists.competition", "competition.row");
  await press(page, "competition.results", "competition.trackless");
  expect(await results()).toEqual([]);
  await press(page, "competition.confirmTrackless");
  await expect(shown(page, "competition.result")).toHaveText([/Pilot A/]);

  const fixes = scriptedTrack([{ sec: 650, kmh: 36 }], { start: ORIGIN, startT: NOON });
  await director.call("POST", "/flights", trackUpload(fixes, { taskId: task.id }));
  await page.clock.fastForward(30_000);
  await expect(shown(page, "competition.result")).toHaveText([/Director/, /Pilot A/]);
});
