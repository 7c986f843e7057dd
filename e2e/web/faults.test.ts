import IGCParser from "igc-parser";

import { download, press } from "../helpers/app";
import { sendFixes } from "../helpers/receiver";
import { arm, flying } from "../helpers/recording";
import { expect, test } from "../setup/fixtures";

const END = ["cockpit.menu", "menu.end"];

async function expectWholeFlight(page, fixes) {
  await press(page, "upload.skip");
  await expect(page.getByTestId("flights.row")).toHaveCount(1);
  await press(page, "flights.row");
  const exported = IGCParser.parse(String((await download(page, "replay.export")).bytes));
  expect(exported.fixes).toHaveLength(fixes.length);
}

test("a full disk is shown and loses nothing, nor does a reload while the database is busy", async ({
  page,
  context,
  glider,
}) => {
  const browser = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    browser.send("Storage.overrideQuotaForOrigin", { origin: glider.url, quotaSize });
  const fixes = flying(2000);
  await arm(page);
  await sendFixes(page, fixes.slice(0, 60));
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
  await page.waitForTimeout(1500);

  // A file keeps the room that it was granted until it is opened again.
  await setQuota(1);
  for (const worker of page.workers()) {
    await worker.evaluate(() => {
      setTimeout(() => {
        while (true);
      });
    });
  }
  await page.goto("/");
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();
  await sendFixes(page, fixes.slice(60, -10));
  await expect(page.getByTestId("alert.card")).toBeVisible();

  await setQuota(undefined);
  await sendFixes(page, fixes.slice(-10));
  await expect(page.getByTestId("alert.card")).toHaveCount(0);
  await press(page, ...END);
  await expectWholeFlight(page, fixes);
});

test("with the clock set back an hour in flight, the instruments and the track go on", async ({
  page,
}) => {
  const fixes = flying(90);
  const setBack = fixes.map((fix) => ({ ...fix, t: fix.t - 3_600_000 }));
  await arm(page);
  await sendFixes(page, fixes.slice(0, 60));
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();

  for (const part of [setBack.slice(60, 70), setBack.slice(70)]) {
    await page.clock.setSystemTime(part[0].t);
    await sendFixes(page, part);
  }
  await expect(page.getByTestId("tile.gnssAlt")).toContainText(
    String(Math.round(fixes.at(-1).gnssAlt)),
  );
  await press(page, ...END);
  await expectWholeFlight(page, fixes);
});

test("a tile that throws, then a whole screen, never stops the recording", async ({
  page,
  guard,
}) => {
  guard.allow(/a fault|The above error/);
  const fixes = flying(90);
  await arm(page);
  await sendFixes(page, fixes.slice(0, 30));
  await expect(page.getByTestId("cockpit.recording")).toBeVisible();

  // The vario shows one decimal, and the altitudes none.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (decimals) {
      if (decimals === 1 && globalThis.faulty) throw new Error("a fault");
      return toFixed.call(this, decimals);
    };
    globalThis.faulty = true;
  });
  await sendFixes(page, fixes.slice(30, 50));
  await expect(page.getByTestId("tile.vario")).toContainText("Failed");
  await expect(page.getByTestId("tile.gnssAlt")).toContainText(/\d{3}/);
  await page.evaluate(() => {
    globalThis.faulty = false;
  });
  await press(page, "tile.vario");
  await expect(page.getByTestId("tile.vario")).toContainText("0.3");

  // The status bar pads the minutes of the time flown.
  await page.evaluate(() => {
    const { padStart } = String.prototype;
    String.prototype.padStart = function (...padding) {
      if (globalThis.faulty) throw new Error("a fault");
      return padStart.apply(this, padding);
    };
    globalThis.faulty = true;
  });
  await sendFixes(page, fixes.slice(50, 70));
  await expect(page.getByTestId("page.retry").filter({ visible: true })).toBeVisible();
  await sendFixes(page, fixes.slice(70));
  await page.evaluate(() => {
    globalThis.faulty = false;
  });
  await page.getByRole("button", { name: "End flight" }).click({ delay: 2500 });
  await expectWholeFlight(page, fixes);
});
