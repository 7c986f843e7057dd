import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import { hazardKindSchema, MAX_HAZARD_FILE_BYTES } from "@packages/domain/hazards/hazardFile";
import type { OperatorFile } from "@packages/types/map";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { HTTPException } from "hono/http-exception";

import type { Logger } from "../../services";

/** Serves the files that the operator keeps in `folder`, in one subfolder for each kind. */
export function createAirspaceRoute(folder: string, logger: Logger): Hono {
  async function list(): Promise<OperatorFile[]> {
    const files: OperatorFile[] = [];
    for (const kind of hazardKindSchema.options) {
      const entries = await readdir(join(folder, kind), { withFileTypes: true }).catch(() => []);
      for (const { name } of entries.filter(
        (entry) => entry.isFile() && !entry.name.startsWith("."),
      )) {
        const { size, mtime } = await stat(join(folder, kind, name));
        if (size > MAX_HAZARD_FILE_BYTES) logger.warn(`${kind}/${name} is too large to serve.`);
        else files.push({ kind, name, modifiedAt: mtime.toISOString() });
      }
    }
    return files;
  }

  return new Hono()
    .get("/airspace", async (c) => c.json(await list()))
    .get("/airspace/:kind/:name", compress(), async (c) => {
      const asked = c.req.param();
      const file = (await list()).find(
        ({ kind, name }) => kind === asked.kind && name === asked.name,
      );
      if (!file) throw new HTTPException(404, { message: "There is no such file." });
      return c.body(await readFile(join(folder, file.kind, file.name)), 200, {
        "Content-Type": "text/plain",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-cache",
      });
    });
}
