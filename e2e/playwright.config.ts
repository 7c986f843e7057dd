import { defineConfig } from "@playwright/test";

import { CHROMIUM } from "./setup/chromium";

export default defineConfig({
  testDir: "web",
  testMatch: "*.test.ts",
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 360, height: 740 },
    locale: "en-GB",
    timezoneId: "Europe/Zurich",
    permissions: ["geolocation"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: CHROMIUM,
  },
});
