import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    include: ["{apps,packages,infra}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "**/*.native.test.*"],
    setupFiles: ["scripts/seedProperties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
