import { glideUpload, PASSWORD, registerPilot } from "@apps/backend/testing/testApi";

import { signIn } from "../helpers/account";
import { openApp, pickFiles, press } from "../helpers/app";
import { expect, test } from "../setup/fixtures";

test("a flight uploaded and renamed on one phone comes to another, with a new password", async ({
  page,
  browser,
  glider,
  guard,
}) => {
  const { user, call } = await registerPilot(glider.url);
  await page.goto("/");
  await press(page, "onboarding.next", "onboarding.next", "onboarding.next");
  await signIn(page, user.email);

  const buffer = Buffer.from(glideUpload(120).igcBase64, "base64");
  await press(page, "tab.flights");
  await pickFiles(page, "flights.import", [{ name: "a.igc", mimeType: "text/plain", buffer }]);
  await press(page, "flights.details", "upload.request", "upload.privacy.public");
  const uploads = async () => (await call("GET", "/flights")).json;
  await expect.poll(uploads).toMatchObject([{ privacy: "public", origin: "imported" }]);
  await page.getByTestId("details.title").fill("Evening glide");
  await press(page, "details.save");
  await expect.poll(uploads).toMatchObject([{ privacy: "public", title: "Evening glide" }]);

  await press(page, "tab.settings", "settings.account", "account.changePassword");
  await page.getByTestId("account.password").fill(PASSWORD);
  await page.getByTestId("account.newPassword").fill("a new password");
  await press(page, "account.confirm", "account.signOut");
  await expect(page.getByTestId("account.submit")).toBeVisible();

  const otherPhone = await browser.newContext();
  await guard.watch(otherPhone);
  const other = await otherPhone.newPage();
  await openApp(other, glider.url);
  await press(other, "tab.settings", "settings.account");
  await other.getByTestId("account.email").fill(user.email);
  await other.getByTestId("account.password").fill("a new password");
  await press(other, "account.submit", "account.download", "page.back", "tab.flights");
  await expect(other.getByTestId("flights.row")).toContainText("Evening glide");
  await otherPhone.close();
});
