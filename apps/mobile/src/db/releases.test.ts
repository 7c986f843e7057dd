import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { trackRecording } from "@packages/domain/tracker/summary";
import { expect, test, vi } from "vitest";

import { flightRepository } from "@/repositories/flightRepository";
import { openHazards } from "@/repositories/hazardFileRepository";
import { layoutRepository } from "@/repositories/layoutRepository";
import { logbookRepository } from "@/repositories/logbookRepository";
import { preferenceRepository } from "@/repositories/preferenceRepository";
import { taskRepository } from "@/repositories/taskRepository";
import { unitsPreference } from "@/store/preferences/appPreferences";
import { openTestConnection, openTestDatabase } from "@/testing/testDatabase";

vi.mock("@/platform/visibility", () => ({ isAppVisible: () => false }));

const FIXTURES = new URL("../../../../fixtures/", import.meta.url);

test.each(readdirSync(FIXTURES))(
  "a phone's database from release %s opens whole",
  async (release) => {
    const bytes = gunzipSync(readFileSync(new URL(`${release}/phone.sqlite.gz`, FIXTURES)));
    const before = await openTestConnection(Uint8Array.from(bytes));
    const after = await openTestDatabase(Uint8Array.from(bytes));

    for (const { name } of await before.getAllAsync(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
      [],
    )) {
      const rowsIn = (connection) => connection.getAllAsync(`SELECT * FROM ${name}`, []);
      expect(await rowsIn(after), name).toMatchObject(await rowsIn(before));
    }

    const flights = await Promise.all(
      (await logbookRepository.list()).map(({ id }) => flightRepository.find(id)),
    );
    expect(flights.map(({ origin }) => origin)).toEqual(["recorded", "imported"]);
    for (const { id, kind, summary } of flights) {
      const tracked = trackRecording(await flightRepository.samplesOf(id), kind);
      expect(tracked.summary.fixCount).toBe(summary.fixCount);
    }
    const [{ count }] = await before.getAllAsync("SELECT count(*) AS count FROM samples", []);
    expect(await flightRepository.storedSamplesOf(flights[0].id)).toHaveLength(count);

    const layouts = await layoutRepository.read();
    expect(layouts.damaged).toBe(false);
    expect(layouts.history.kept.map(({ layout }) => layout.pages.length)).toContain(10);
    expect((await taskRepository.all())[0].turnpoints).toHaveLength(3);
    expect((await openHazards()).airspace).toBeDefined();
    expect(
      unitsPreference.select({ preferences: await preferenceRepository.readAll() }).altitude,
    ).toBe("ft");
  },
);
