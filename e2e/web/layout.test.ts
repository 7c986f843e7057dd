import { readLayout } from "@packages/domain/layout/layoutFile";

import { download, openApp, pickFiles, press } from "../helpers/app";
import { layoutFile, stroke } from "../helpers/cockpit";
import { expect, test } from "../setup/fixtures";

const CELL = { width: 89, height: 81 };

/** Where a tile is, as [column, row, columns, rows]. */
async function cellsOf(page, type) {
  const { x, y, width, height } = await page.getByTestId(`tile.${type}`).boundingBox();
  return [x / CELL.width, (y - 50) / CELL.height, width / CELL.width, height / CELL.height].map(
    (cells) => Math.abs(Math.round(cells)),
  );
}

const expectAt = (page, type, cells) => expect.poll(() => cellsOf(page, type)).toEqual(cells);

async function drag(page, testId, columns, rows, beforeDrop = async () => {}) {
  const target = page.getByTestId(testId).first();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + columns * CELL.width, y + height / 2 + rows * CELL.height, {
    steps: 6,
  });
  await beforeDrop();
  await page.mouse.up();
}

async function editOnTheGround(page) {
  await openApp(page);
  await page.goto("/app/layout");
}

test("check 4: Restore returns a moved tile to its saved position", async ({ page }) => {
  await openApp(page);
  await press(page, "fly.flight", "cockpit.menu", "menu.edit");
  await drag(page, "tile.vario", 2, 0, async () => {
    await expect(page.getByTestId("layout.drop")).toBeVisible();
    await expectAt(page, "wind", [0, 2, 2, 1]);
  });
  await press(page, "layout.save");
  await expect(page.getByTestId("layout.editor")).toHaveCount(0);
  await expectAt(page, "vario", [2, 1, 2, 2]);
  const saved = await page.getByTestId("tile.vario").boundingBox();

  await press(page, "cockpit.menu", "menu.edit");
  await stroke(page.getByTestId("tile.vario"), -CELL.width, 3 * CELL.height);
  await expectAt(page, "vario", [1, 4, 2, 2]);
  await press(page, "layout.restore");
  await expect.poll(() => page.getByTestId("tile.vario").boundingBox()).toEqual(saved);

  await press(page, "notice.offer");
  await expectAt(page, "vario", [1, 4, 2, 2]);
  await press(page, "layout.restore", "layout.restore", "layout.cancel");
  await expect(page.getByTestId("cockpit.armed")).toBeVisible();
  await expectAt(page, "vario", [0, 1, 2, 2]);
});

test("check 4: with a reload after each step, and a rotation", async ({ page }) => {
  async function reloadInEditor(cells) {
    await expectAt(page, "baroAlt", cells);
    await expect(page.getByTestId("layout.editor")).toHaveAttribute("aria-busy", "false");
    await page.reload();
    await expect(page.getByTestId("layout.editor")).toBeVisible();
    await expectAt(page, "baroAlt", cells);
  }

  await openApp(page);
  await press(page, "fly.flight", "cockpit.menu", "menu.edit");
  await page.getByTestId("tile.baroAlt").dragTo(page.getByTestId("tile.gnssAlt"));
  await reloadInEditor([2, 0, 2, 1]);
  await press(page, "layout.save");
  await expect(page.getByTestId("cockpit.page")).toBeVisible();
  await page.reload();
  await press(page, "cockpit.menu", "menu.edit");
  await drag(page, "tile.baroAlt", 0, 2);
  await page.setViewportSize({ width: 740, height: 360 });
  await expect
    .poll(async () => (await page.getByTestId("tile.baroAlt").boundingBox()).width)
    .toBeGreaterThan(300);
  await page.setViewportSize({ width: 360, height: 740 });
  await reloadInEditor([2, 2, 2, 1]);
  await press(page, "layout.restore");
  await reloadInEditor([2, 0, 2, 1]);
});

test("tiles and pages are resized, added, removed and reordered", async ({ page }) => {
  await editOnTheGround(page);
  await press(page, "tile.vario");
  await drag(page, "layout.resize", 0, 1);
  await expectAt(page, "vario", [0, 1, 2, 3]);
  await press(page, "layout.undo");
  await expectAt(page, "vario", [0, 1, 2, 2]);
  await press(page, "layout.redo", "layout.add", "layout.gallery.clock");
  await expectAt(page, "clock", [2, 3, 2, 1]);
  await press(
    page,
    "layout.remove",
    "tile.speed",
    "layout.options",
    "layout.unit.kt",
    "sheet.close",
  );
  await expect(page.getByTestId("tile.clock")).toHaveCount(0);
  await expect(page.getByTestId("tile.speed")).toContainText("kt");

  await press(page, "layout.pages", "layout.resetPage", "layout.addPage", "layout.screen.learner");
  await expect(page.getByTestId("layout.pages")).toHaveText("Pages 5/5");
  await press(page, "layout.pages");
  await page.getByTestId("layout.removePage").nth(1).click();
  const rows = page.getByTestId("layout.pageRow");
  await page.getByTestId("layout.pageHandle").first().hover();
  const { x, y } = await page.getByTestId("layout.pageHandle").first().boundingBox();
  await page.mouse.down();
  for (let dy = 32; dy < 150; dy += 10) {
    await page.mouse.move(x + 24, y + dy);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
  await expect(rows).toHaveText(["Race", "Thermal", "Airspace", "Learner"]);
  await rows.nth(1).click();
  await expectAt(page, "vario", [0, 1, 2, 2]);
});

test("earlier layouts are previewed, named, restored, exported and imported", async ({ page }) => {
  await editOnTheGround(page);
  await press(page, "tile.glide", "layout.remove", "layout.earlier");
  const exported = (await download(page, "layout.export")).bytes.toString();
  expect(readLayout(exported).pages[0].tiles).toHaveLength(8);

  await pickFiles(page, "layout.import", layoutFile(exported.replace('"x": 0', '"x": 9')));
  await expect(page.getByTestId("layout.fileFault")).toContainText(
    "baroAlt on page 1 is off the grid",
  );
  await press(page, "layout.restoreRow");
  await expect(page.getByTestId("tile.glide")).toBeVisible();

  await press(page, "layout.earlier");
  const rows = page.getByTestId("layout.earlierRow");
  await expect(rows).toHaveText([/Unsaved changes.*Glide removed/, /Built-in/]);
  await rows.first().click();
  await page.getByTestId("layout.name").fill("No glide");
  await press(page, "layout.restorePage");
  await expect(page.getByTestId("tile.glide")).toHaveCount(0);

  await press(page, "layout.earlier");
  const fromWindows = `\ufeff${exported.replace('"speed"', '"hologram"').replaceAll("\n", "\r\n")}`;
  await pickFiles(page, "layout.import", layoutFile(fromWindows));
  await expect(page.getByTestId("tile.hologram")).toContainText("Needs a newer app");
  await press(page, "layout.earlier");
  await expect(rows).toHaveText([/Last saved.*hologram added/, /No glide/, /Built-in/]);
});
