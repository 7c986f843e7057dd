import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    projects: [
      // The app's modules hold state, such as its database, so each of its files loads them anew.
      {
        extends: true,
        test: { name: "app", include: ["{apps/mobile,packages/i18n}/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "rest",
          include: ["{apps,packages,infra}/**/*.test.ts"],
          exclude: ["{apps/mobile,packages/i18n}/**"],
          isolate: false,
        },
      },
    ],
    exclude: ["**/node_modules/**", "**/*.native.test.*"],
    setupFiles: ["scripts/seedProperties.ts"],
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
