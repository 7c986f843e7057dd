import { openApp, press } from "../helpers/app";
import { expect, test } from "../setup/fixtures";

test("a second tab waits for the first to close, then takes over", async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Glider is open in another tab")).toBeVisible();

  await page.close();
  await expect(second.getByTestId("tab.fly")).toBeVisible();
});

test("onboarding's choices reach Settings and outlast a reload", async ({ page }) => {
  await page.goto("/");
  await press(
    page,
    "onboarding.next",
    "settings.unit.altitude.ft",
    "settings.gliderType.hangGlider",
    "onboarding.next",
  );
  await expect(page.getByTestId("onboarding.location")).toHaveText("Allowed");
  await press(page, "onboarding.next", "onboarding.next", "tab.settings", "settings.server");

  await page.getByTestId("server.address").fill("not an address");
  await press(page, "server.save");
  await expect(page.getByRole("alert")).toContainText("Enter an address");

  await page.reload();
  await expect(page.getByTestId("settings.unit.altitude.ft")).toBeChecked();
  await expect(page.getByTestId("settings.gliderType.hangGlider")).toBeChecked();
});
