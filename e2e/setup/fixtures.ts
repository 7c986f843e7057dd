import { type BrowserContext, test as base, expect } from "@playwright/test";

import { type Glider, startGlider } from "./glider";

const ON_THIS_MACHINE = /^(data:|blob:|(https?|wss?):\/\/(127\.0\.0\.1|localhost)[:/])/;

type Guard = {
  /** Lets a console error through: the browser logs one for each refused or failed request. */
  allow: (message: RegExp) => void;
  /** Guards a further browser context too. */
  watch: (context: BrowserContext) => Promise<void>;
};

/** Each test has a server, and fails on a console error or a request that would leave the machine. */
export const test = base.extend<{ guard: Guard }, { glider: Glider }>({
  glider: [
    async ({ playwright: _ }, use) => {
      const glider = await startGlider();
      await use(glider);
      await glider.stop();
    },
    { scope: "worker", timeout: 90_000 },
  ],

  baseURL: ({ glider }, use) => use(glider.url),

  guard: [
    async ({ context }, use) => {
      const allowed: RegExp[] = [];
      const errors: string[] = [];
      const strayRequests: string[] = [];

      async function watch(watched: BrowserContext) {
        watched.on("console", (line) => line.type() === "error" && errors.push(line.text()));
        watched.on("weberror", (thrown) => errors.push(String(thrown.error().stack)));
        await watched.route(
          (url) => !ON_THIS_MACHINE.test(url.href),
          (route) => {
            strayRequests.push(route.request().url());
            return route.abort();
          },
        );
      }

      await watch(context);
      await use({ allow: (message) => void allowed.push(message), watch });
      expect(strayRequests).toEqual([]);
      expect(errors.filter((error) => !allowed.some((pattern) => pattern.test(error)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
