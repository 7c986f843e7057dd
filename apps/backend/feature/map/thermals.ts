import { setImmediate } from "node:timers/promises";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import type { LatLon } from "@packages/domain/geo/sphere";
import { flownThermals } from "@packages/domain/hotspot/flownThermals";
import { hotspotsOf } from "@packages/domain/hotspot/hotspot";
import { readIgc } from "@packages/domain/igc/readIgc";
import { cellNamedIn } from "@packages/domain/map/cell";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { runInSlices } from "@packages/domain/time/slices";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { HTTPException } from "hono/http-exception";

import { repeat } from "../../infra/repeat";
import type { Feature, Services } from "../../services";
import { createThermalRepository } from "./thermalRepository";

const FLIGHTS_PER_SCAN = 20;

async function thermalsIn(igcGzip: Uint8Array): Promise<LatLon[]> {
  const { fixes, kind } = await readIgc(await promisify(gunzip)(igcGzip));
  return runInSlices(flownThermals(fixes, kind), () => setImmediate());
}

/** New public flights are looked at every minute, and before each reply. */
export function createThermals({ database, logger }: Services): Feature {
  const repository = createThermalRepository(database.db);
  let scanning: Promise<void> | null = null;

  async function scan(): Promise<void> {
    for (const { id, igcGzip } of await repository.unscanned(FLIGHTS_PER_SCAN)) {
      const positions = await thermalsIn(igcGzip).catch(() => []);
      await repository
        .save(id, positions)
        .catch(() => logger.warn(`The thermals of ${id} were not stored.`));
    }
  }

  function catchUp(): Promise<void> {
    scanning ??= scan().finally(() => {
      scanning = null;
    });
    return scanning;
  }

  const routes = new Hono().get("/thermals/:cell", compress(), async (c) => {
    const cell = cellNamedIn(c.req.param("cell"));
    if (!cell) throw new HTTPException(400, { message: "Name a cell, such as N46E007." });
    await catchUp();
    return c.json(hotspotsOf(await repository.publicIn(cell)));
  });
  return { routes, ...repeat("Finding thermals", MINUTE_MS, logger, catchUp) };
}
