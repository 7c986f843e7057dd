import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";

import { signInAsNew } from "../helpers/account";
import { openApp, pickFiles, press } from "../helpers/app";
import { installReceiver, isReceiverOn, sendFixes } from "../helpers/receiver";
import { expect, test } from "../setup/fixtures";

const MORNING = Date.UTC(2026, 6, 14, 8);
const START = { lat: 46.5, lon: 8 };
const fly = (sec) => ({ sec, kmh: 36, headingDeg: 0 });
const stand = (sec) => ({ sec, kmh: 0 });
const track = (legs) => scriptedTrack(legs, { start: START, startT: MORNING });
const file = (name, text) => [{ name, mimeType: "text/plain", buffer: Buffer.from(text) }];

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(MORNING);
  await installReceiver(page);
  await openApp(page);
});

test("check 6: a 25 s contact is a touch, and 2 h on the ground end the session", async ({
  page,
}) => {
  const fixes = track([stand(3), fly(30), stand(25), fly(15), stand(7240)]);
  await press(page, "fly.session");
  await sendFixes(page, fixes.slice(0, 59));
  await expect(page.getByTestId("session.airtime")).toHaveText("0:00:54");
  await expect(page.getByTestId("session.touches")).toHaveText("0");
  await sendFixes(page, fixes.slice(59, 74));
  await expect(page.getByTestId("session.touches")).toHaveText("1");

  const grounded = fixes.slice(74).filter((_, at) => at % 10 === 0);
  await sendFixes(page, grounded.slice(0, 70));
  await expect(page.getByTestId("alert.card")).toContainText("Counter paused");
  await press(page, "alert.offer");
  await expect(page.getByText("Counter paused")).toHaveCount(0);
  await sendFixes(page, grounded.slice(70));
  await expect(page.getByTestId("upload.sheet")).toBeVisible();
  expect(await isReceiverOn(page)).toBe(false);
});

async function chooseTwoBoards(page) {
  const boards =
    "name,code,lat,lon,elev\nHut,H7,4630.540N,00800.000E,1500m\nPass,P2,4632.000N,00800.000E,900m";
  await press(page, "tab.tasks", "tasks.create", "form.type.hikefly");
  await page.getByTestId("form.name").fill("Two boards");
  await pickFiles(page, "import.file", file("boards.cup", boards));
  await expect(page.getByTestId("form.turnpoints.1.name")).toHaveValue("Pass");
  await press(page, "task.save", "tasks.row", "task.fly");
}

async function startDay(page, ...switches) {
  await press(page, "fly.hikefly", ...switches);
  await expect(page.getByTestId("hike.start")).toHaveText("Checks left: 5");
  await expect(page.getByTestId("hike.start")).toBeDisabled();
  const checks = ["gear", "weather", "battery", "kit", "contact"];
  await press(page, ...checks.map((name) => `hike.check.${name}`), "hike.start");
  await press(page, "cockpit.menu", "menu.race");
}

test("check 12: a sign turnpoint counts once its board is confirmed", async ({ page }) => {
  await chooseTwoBoards(page);
  await startDay(page);
  const hut = page.getByTestId("race.turnpoint").first();
  await expect(page.getByTestId("race.confirm")).toBeDisabled();
  const fixes = track([stand(3), fly(100), stand(60)]);
  await sendFixes(page, fixes.slice(0, -20));
  await expect(hut).toContainText("Landed, not signed");
  await press(page, "race.confirm");
  await expect(hut).toContainText("Achieved");
  await sendFixes(page, fixes.slice(-20));
  await expect(page.getByTestId("race.next")).toContainText(/Pass.*2\.7.km N/);

  await press(page, "page.back", "cockpit.menu", "menu.end", "upload.skip", "tab.fly");
  await startDay(page);
  await expect(hut).toContainText("Achieved");
  await expect(page.getByTestId("race.resume")).toHaveCount(0);
});

test("a course that was started afresh can be resumed on the race screen", async ({ page }) => {
  await chooseTwoBoards(page);
  await startDay(page);
  await sendFixes(page, track([stand(3), fly(100), stand(40)]));
  const next = page.getByTestId("race.next");
  await expect(next).toContainText("Landed, not signed");
  await press(page, "race.confirm", "page.back", "cockpit.menu", "menu.end", "upload.skip");
  await press(page, "tab.fly");
  await startDay(page, "hike.resume");
  await expect(next).toContainText("Hut");
  await press(page, "race.resume");
  await expect(next).toContainText("Pass");
  await expect(page.getByTestId("race.resume")).toHaveCount(0);
});

test("a hike's alarm sounds again when its recording is reopened, and its boards are uploaded", async ({
  page,
}) => {
  const { call } = await signInAsNew(page);
  await chooseTwoBoards(page);
  await startDay(page);
  const fixes = track([stand(3), fly(100), stand(1400)]);
  await sendFixes(page, fixes.slice(0, 144));
  await press(page, "race.confirm", "page.back");
  await sendFixes(
    page,
    fixes.slice(144).filter((_, at) => at % 10 === 0),
  );
  await expect(page.getByTestId("alert.card")).toContainText("Are you OK?");

  await press(page, "cockpit.menu", "menu.end");
  await expect(page.getByTestId("alert.card")).toHaveCount(0);
  await press(page, "upload.resume");
  await expect(page.getByTestId("alert.card")).toContainText("Are you OK?");
  await press(page, "alert.offer", "cockpit.menu", "menu.end", "upload.submit");
  const uploads = async () => (await call("GET", "/flights")).json;
  await expect.poll(uploads).toHaveLength(1);
  const [{ id, taskId }] = await uploads();
  expect((await call("GET", `/flights/${id}/inputs`)).json).toMatchObject([
    { kind: "task", task: { id: taskId, name: "Two boards" } },
    { kind: "polar" },
    { kind: "board", index: 0 },
    { kind: "checkIn" },
  ]);
});

test("a race shows its way to goal, and keeps its start through a change of task", async ({
  page,
}) => {
  const point = (name, lat, radius, type) => ({
    type,
    radius,
    waypoint: { name, lat, lon: 8, altSmoothed: 1000 },
  });
  const turnpoints = [
    point("Hill", 46.5, 400),
    point("Gate", 46.5, 500, "SSS"),
    point("Field", 46.55, 400),
  ];
  const task = JSON.stringify({ turnpoints, sss: { timeGates: ["08:00:30Z"] } });
  await press(page, "tab.tasks", "tasks.import");
  await pickFiles(page, "import.file", file("north.xctsk", task));
  await press(page, "task.save", "tasks.row", "task.fly", "fly.flight");
  const fixes = track([stand(3), fly(540)]);
  await sendFixes(page, fixes.slice(0, 21));
  await press(page, "cockpit.pageName", "cockpit.pageName");
  await expect(page.getByTestId("tile.distanceToNext")).toContainText("Gate");
  await expect(page.getByTestId("finalGlide.banner")).toHaveCount(0);
  await sendFixes(page, fixes.slice(21, 204));
  await expect(page.getByTestId("finalGlide.banner")).toContainText(/\+105.*GNSS · No wind/);
  await expect(page.getByTestId("tile.startCountdown")).toContainText("Race time");

  await press(page, "cockpit.menu", "menu.home", "task.active", "task.none", "fly.backToCockpit");
  await expect(page.getByTestId("tile.distanceToNext")).toContainText("No task");
  await press(page, "cockpit.menu", "menu.home", "task.active", "task.choice", "fly.backToCockpit");
  await expect(page.getByTestId("tile.distanceToNext")).toContainText("Field");
  await sendFixes(
    page,
    fixes.slice(204).filter((_, at) => at % 5 === 0),
  );
  await expect(page.getByTestId("tile.distanceToNext")).toContainText("Goal reached");
});
