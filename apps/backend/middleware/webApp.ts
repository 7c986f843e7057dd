import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

const HASHED_FILE = /^\/(_expo|assets)\//;

/** Serves the built web app. Its screens live under /app, clear of the API's paths. */
export function webApp(root: string): Hono {
  const page = serveStatic({ root, path: "index.html" });
  return new Hono()
    .get("*", async (c, next) => {
      await next();
      const forever = c.res.ok && HASHED_FILE.test(c.req.path);
      c.header("Cache-Control", forever ? "public, max-age=31536000, immutable" : "no-cache");
    })
    .get("/", page)
    .get("/app/*", page)
    .get("*", serveStatic({ root, precompressed: true }));
}
