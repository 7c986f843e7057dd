import { openApp } from "../helpers/app";
import { expect, test } from "../setup/fixtures";

test("a second tab waits for the first to close, then takes over", async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Glider is open in another tab")).toBeVisible();

  await page.close();
  await expect(second.getByTestId("tab.fly")).toBeVisible();
});
