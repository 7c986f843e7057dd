import { randomUUID } from "node:crypto";

import { writeIgc } from "@packages/domain/igc/writeIgc";
import { createZipWriter } from "@packages/domain/logbook/zipWriter";
import { SCRIPT_START_T, scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { DAY_MS } from "@packages/domain/time/durations";
import { runSaga, stdChannel } from "redux-saga";
import { beforeEach, expect, test, vi } from "vitest";

import { database } from "@/db/database";
import { flightRepository } from "@/repositories/flightRepository";
import { logbookRepository } from "@/repositories/logbookRepository";
import { inputGiven, sampleTracked } from "@/store/recording/recordingSlice";
import { openTestDatabase } from "@/testing/testDatabase";
import { flightAsIgc } from "./flightFiles";
import { importFiles } from "./importFiles";
import { noteHeight } from "./noteHeight";
import { scoreOf } from "./scoring";
import { writeArchive } from "./writeArchive";

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("@/platform/visibility", () => ({ isAppVisible: () => false }));

const STAND = { sec: 100 };
const FLY = { sec: 200, kmh: 36, climbMs: -1 };
const goOn = () => true;

const trackOn = (day, legs = [STAND, FLY, STAND]) =>
  scriptedTrack(legs, { startT: SCRIPT_START_T + day * DAY_MS });
const igcOn = (day, details = {}) =>
  writeIgc(trackOn(day), { pilot: null, glider: "Wing A", kind: "flight", ...details });

function picked(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  const readPart = async (offset, length) => bytes.subarray(offset, offset + length);
  return { name, sizeBytes: bytes.length, read: async () => bytes, readPart };
}

function zipOf(entries) {
  const parts = [];
  const zip = createZipWriter((part) => parts.push(part));
  for (const [name, text] of Object.entries(entries)) zip.add(name, Buffer.from(text));
  zip.end();
  return Buffer.concat(parts);
}

async function record(samples, fields = {}) {
  const times = { startedAt: samples[0].t, endedAt: samples.at(-1).t };
  const flight = {
    id: randomUUID(),
    kind: "flight",
    origin: "recorded",
    state: "ended",
    taskId: null,
    title: "",
    ...times,
    ...fields,
  };
  await database.transaction((sql) => flightRepository.insert(sql, flight, { samples }));
  await flightRepository.summarise(flight);
  return flight;
}

async function everything() {
  for (const id of await logbookRepository.unscoredIds()) await scoreOf(id);
  const described = (await logbookRepository.list()).map(async (entry) => ({
    entry,
    flight: await flightRepository.find(entry.id),
    samples: await flightRepository.samplesOf(entry.id),
    original: await flightRepository.originalOf(entry.id),
  }));
  return Promise.all(described);
}

beforeEach(() => openTestDatabase().then(() => {}));

test("an imported file is listed with its figures and shared as the same bytes", async () => {
  const file = picked("a.igc", `${igcOn(0)}G0123ABCD\n`);
  await importFiles([file, picked("b.igc", igcOn(1, { practice: true }))], goOn);
  const [newer, older] = await logbookRepository.list();
  expect(newer).toMatchObject({ practice: true, signed: false });
  expect(older).toMatchObject({ glider: "Wing A", signed: true, figures: { airtimeMs: 200_000 } });
  expect(await flightAsIgc(older.id)).toEqual({ name: "a.igc", bytes: await file.read() });
});

test("a track is kept once, whether it comes resaved, zipped or as a recording's own export", async () => {
  const { id } = await record(trackOn(1));
  await scoreOf(id);
  const files = [
    picked("a.igc", igcOn(0)),
    picked("copy.igc", igcOn(0).replaceAll("\r", "")),
    picked("all.zip", zipOf({ "day/A.IGC": igcOn(0), "__MACOSX/._A.IGC": "x", "b.igc": igcOn(2) })),
    picked("own.igc", (await flightAsIgc(id)).bytes),
  ];
  expect(await importFiles(files, goOn)).toEqual({ imported: 2, duplicates: 3, refused: [] });
});

test("each refusal has its cause and stops no other file", async () => {
  const manifest = (version) => JSON.stringify({ format: "glider-logbook", version });
  const unread = () => Promise.reject(new Error("unreadable"));
  const files = [
    picked("notIgc", "<gpx></gpx>"),
    picked("noFixes", "HFDTE140726"),
    { ...picked("tooLarge", "AXXX"), sizeBytes: 51e6, read: unread },
    { ...picked("failed", "AXXX"), read: unread },
    picked("archiveEmpty", zipOf({ "a.txt": "x" })),
    picked("archiveNewer", zipOf({ "logbook.json": manifest(2) })),
    picked("archiveDamaged", zipOf({ "a.igc": igcOn(1) }).subarray(0, 200)),
    picked("a.zip", zipOf({ "logbook.json": manifest(1), "flights/a.json": '{"flight":{}}' })),
    picked("good.igc", igcOn(0)),
  ];
  const { imported, refused } = await importFiles(files, goOn);
  expect(imported).toBe(1);
  expect(refused).toHaveLength(8);
  for (const { name, cause } of refused)
    expect(cause).toBe(name === "a.json" ? "archiveDamaged" : name);
});

test("a flight that cannot be stored costs no other in its batch", async () => {
  await database.run(`CREATE TRIGGER refuses BEFORE INSERT ON originals WHEN new.name = 'b.igc'
    BEGIN SELECT raise(ABORT, 'full'); END`);
  const files = ["a", "b", "c"].map((name, day) => picked(`${name}.igc`, igcOn(day)));
  expect(await importFiles(files, goOn)).toEqual({
    imported: 2,
    duplicates: 0,
    refused: [{ name: "b.igc", cause: "failed" }],
  });
  expect(await logbookRepository.list()).toHaveLength(2);
});

test("a cancelled import keeps what it has stored", async () => {
  const files = [0, 1, 2].map((day) => picked("a.igc", igcOn(day)));
  expect(await importFiles(files, (done) => done < 1)).toMatchObject({ imported: 1 });
  expect(await logbookRepository.list()).toHaveLength(1);
});

test("marking a segment as ground travel changes the score, the figures and the export", async () => {
  const flight = await record(trackOn(0, [STAND, FLY, STAND, { ...FLY, sec: 500 }, STAND]));
  expect((await scoreOf(flight.id)).distanceKm).toBeCloseTo(5, 1);

  const { takeoffT, landingT } = (await flightRepository.find(flight.id)).summary.segments[1];
  await flightRepository.addInput(flight, {
    kind: "segmentMark",
    t: landingT,
    takeoffT,
    mark: "groundTravel",
  });
  expect((await scoreOf(flight.id)).distanceKm).toBeCloseTo(2, 1);
  expect((await logbookRepository.find(flight.id)).figures).toMatchObject({ flights: 1 });
  const text = String(Buffer.from((await flightAsIgc(flight.id)).bytes));
  expect(text.match(/^B/gm)).toHaveLength(60 + 201 + 30);
});

test("an archive carries the whole logbook to an empty phone, and adds nothing a second time", async () => {
  const samples = trackOn(0);
  samples.splice(20, 0, { kind: "qnh", t: samples[19].t, hpa: 1021.5, origin: "manual" });
  const recorded = await record(samples, { kind: "hikefly", state: "uploaded" });
  await logbookRepository.saveDetails(recorded.id, {
    title: "Grat 🪂",
    glider: "Wing B",
    notes: 'Line 1\n"2"',
  });
  await record(trackOn(1), { origin: "practice" });
  await record(trackOn(1), { origin: "practice" });
  await importFiles([picked("é.igc", `${igcOn(2)}G0123\n`)], goOn);
  const [imported] = await logbookRepository.list();
  const mark = {
    kind: "segmentMark",
    t: imported.startedAt,
    takeoffT: imported.startedAt + 60_000,
    mark: "flight",
  };
  await flightRepository.addInput(imported, mark);
  const before = await everything();
  expect(before.at(-1).samples).toEqual(samples);

  const parts = [];
  await writeArchive((part) => parts.push(part), goOn);
  await openTestDatabase();
  const archive = picked("logbook.zip", Buffer.concat(parts));
  expect(await importFiles([archive], goOn)).toEqual({ imported: 4, duplicates: 0, refused: [] });
  const byId = (a, b) => a.entry.id.localeCompare(b.entry.id);
  expect((await everything()).sort(byId)).toEqual(before.sort(byId));
  expect(await importFiles([archive], goOn)).toMatchObject({ imported: 0, duplicates: 4 });
});

test("the list needs neither fixes nor files", async () => {
  await importFiles([picked("a.igc", igcOn(0))], goOn);
  await record(trackOn(1));
  const entries = (await everything()).map(({ entry }) => entry);
  await database.run("DROP TABLE samples");
  await database.run("DROP TABLE originals");
  expect(await logbookRepository.list()).toEqual(entries);
  expect(entries.map(({ score }) => score.points)).toEqual([
    expect.closeTo(2, 1),
    expect.closeTo(2, 1),
  ]);
});

test("height over terrain is handed to the recorder, to be stored", () => {
  const [channel, dispatch] = [stdChannel(), vi.fn()];
  runSaga({ channel, dispatch }, noteHeight);
  channel.put(sampleTracked({ events: [{ type: "takeoff", t: 5 }] }));
  channel.put(sampleTracked({ events: [{ type: "aloft", t: 5 }] }));
  expect(dispatch.mock.calls).toMatchObject([
    [inputGiven({ kind: "segmentMark", takeoffT: 5, mark: "flight", byTerrain: true })],
  ]);
});
