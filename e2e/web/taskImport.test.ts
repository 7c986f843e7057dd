import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openApp, pickFiles, press } from "../helpers/app";
import { cameraShowing } from "../helpers/camera";
import { CHROMIUM } from "../setup/chromium";
import { expect, test } from "../setup/fixtures";

const CODE =
  'XCTSK:{"taskType":"CLASSIC","version":2,"t":[{"z":"_oyo@_yxzGo}@_X","n":"Hill"},{"z":"_xcp@_yxzGg^_|B","n":"Mast","t":2},{"z":"_amp@_yxzGg^_X","n":"Field"}],"s":{"g":["11:00:00Z"],"t":1}}';
const camera = cameraShowing(CODE, join(tmpdir(), `glider-task-code-${process.pid}.y4m`));

test.use({
  launchOptions: { ...CHROMIUM, args: [...CHROMIUM.args, ...camera] },
  permissions: ["geolocation", "camera"],
  timezoneId: "UTC",
});

const visible = (page, id) => page.getByTestId(id).filter({ visible: true });

test("check 5: a scanned task is previewed and saved to the Local list", async ({ page }) => {
  await openApp(page);
  await press(page, "tab.tasks", "tasks.import", "import.scan");
  await expect(page.getByTestId("task.turnpoint")).toHaveText([/Hill.*400/, /Mast.*2000/, /Field/]);
  await expect(page.getByText("11:00", { exact: true })).toBeVisible();
  await expect(page.getByTestId("task.mapNumber")).toHaveCount(3);
  await press(page, "task.save");
  await expect(visible(page, "tasks.row")).toHaveText([/Hill – Field/]);
});

test("a task imported while choosing one is the task to fly", async ({ page }) => {
  await openApp(page);
  await press(page, "fly.hikefly");
  // The Fly tab has a task row too.
  await page.getByTestId("hike.start").waitFor();
  await press(page, "task.active");
  await page.getByRole("button", { name: "Import a task" }).click();
  await press(page, "import.scan", "task.save");
  await expect(visible(page, "task.active")).toContainText("Hill – Field");
  await expect(page.getByTestId("hike.start")).toBeVisible();
});

test("a file or a link gives a preview, or the cause of its refusal", async ({ page }) => {
  const site = createServer((_, reply) => {
    reply.writeHead(200, { "access-control-allow-origin": "*" }).end(CODE);
  });
  await new Promise((listening) => site.listen(0, "127.0.0.1", listening));
  try {
    await openApp(page);
    await press(page, "tab.tasks", "tasks.import");
    const cut = {
      name: "cut.xctsk",
      mimeType: "text/plain",
      buffer: Buffer.from(CODE.slice(0, 60)),
    };
    await pickFiles(page, "import.file", [cut]);
    await expect(page.getByTestId("import.error")).toContainText("cut short");
    await page.getByTestId("import.link").fill(`http://127.0.0.1:${site.address().port}/day.xctsk`);
    await press(page, "import.load");
    await expect(page.getByTestId("task.turnpoint")).toHaveCount(3);
  } finally {
    site.close();
  }

  await page.goto(`/app/task-import?text=${encodeURIComponent(CODE)}`);
  await press(page, "task.save", "tasks.row", "task.edit");
  await page.getByTestId("form.turnpoints.1.radius").fill("wide");
  await press(page, "task.save");
  await expect(page.getByText("Check this value.")).toBeVisible();
  await page.getByTestId("form.turnpoints.1.radius").fill("1500");
  await press(page, "task.save");
  await expect(visible(page, "task.turnpoint").nth(1)).toContainText("1500");
});
