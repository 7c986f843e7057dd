import { openApp, press } from "../helpers/app";
import { expect, test } from "../setup/fixtures";

const LANGUAGE_FILE = /\/(texts|manual)-\w+\.js/;

function watchLanguageFiles(page) {
  const fetched = [];
  page.on("request", (request) => {
    const [, kind] = LANGUAGE_FILE.exec(request.url()) ?? [];
    if (kind) fetched.push(kind);
  });
  return fetched;
}

test("a chosen language applies at once and is kept", async ({ page }) => {
  const fetched = watchLanguageFiles(page);
  await openApp(page);
  expect(fetched).toEqual([]);

  await press(page, "tab.settings", "settings.language", "language.de");
  await expect(page.getByRole("heading", { name: "Sprache" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "de");

  await page.goto("/");
  await expect(page.getByTestId("tab.fly")).toContainText("Fliegen");
});

test.describe("on a German phone", () => {
  test.use({ locale: "de-CH" });

  test("only German loads, and the manual draws the real screens", async ({ page }) => {
    const fetched = watchLanguageFiles(page);
    await openApp(page);
    expect(fetched).toEqual(["texts"]);

    await press(page, "tab.settings");
    await press(page, "settings.unit.altitude.ft", "settings.manual");
    await expect(page.getByTestId(/^manual\.chapter\./)).toHaveCount(18);
    expect(fetched).toEqual(["texts", "manual"]);

    await press(page, "manual.chapter.screens");
    await expect(page.getByTestId(/^manual\.screen\./)).toHaveCount(10);
    const figure = page.getByRole("img", { name: "Thermik", exact: true });
    await expect(figure).toContainText("Höhe Baro");
    await expect(figure).toContainText(/\d\s*ft/);
    await expect(figure).toContainText(/\d,\d/);

    await page.goto("/app/manual/tiles");
    await expect(page.getByTestId("manual.tile.finalGlide")).toContainText("Endanflug");
  });

  test("the app starts in English if German cannot be fetched", async ({ page, guard }) => {
    guard.allow(/ERR_FAILED/);
    await page.route(LANGUAGE_FILE, (route) => route.abort());
    await openApp(page);

    await expect(page.getByTestId("tab.flights")).toContainText("Flights");
  });
});
