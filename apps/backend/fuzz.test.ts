import { randomUUID } from "node:crypto";

import { InputError } from "@packages/domain/errors/inputError";
import { makeTask } from "@packages/domain/task/testing/tasks";
import { SCRIPT_START_T } from "@packages/domain/testing/scriptedTrack";
import { serverFlightSchema } from "@packages/types/flight";
import { liveViewSchema } from "@packages/types/live";
import axios from "axios";
import fc from "fast-check";
import { afterAll, expect, it, vi } from "vitest";

import { serverFlightOf } from "./feature/flight/flightRepository";
import { flightJobs } from "./feature/flight/readUpload";
import { createLiveTrack24 } from "./feature/mirror/liveTrack24";
import { createRateLimiter } from "./middleware/rateLimit";
import { glideUpload, livePoint, photoBytes, startTestApi } from "./testing/testApi";

const RUNS = { numRuns: 60 };
const api = await startTestApi();
afterAll(api.close);
const { call } = await api.register();
const id = randomUUID();
const { token } = (await call("PUT", `/live/${id}`, { visibility: "public" })).json;

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
  fc.constantFrom(5e-324, -1e300, 1e300, 2 ** 31, 0, -1),
  fc.constantFrom("\0", "\ud800", "a,b}", "NULL", "1970-01-01T00:00:00.0000001+23:59"),
);

function pathsOf(value, path = []) {
  const inner = value && typeof value === "object" ? Object.entries(value) : [];
  return [path, ...inner.flatMap(([key, each]) => pathsOf(each, [...path, key]))];
}

function replaced(value, [key, ...rest], by) {
  if (key === undefined) return by;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, by) });
}

/** The body with any one part, or the whole, replaced by any value. */
const mutationsOf = (body) =>
  fc.tuple(fc.constantFrom(...pathsOf(body)), anyValue).map((how) => replaced(body, ...how));

let seq = 0;
it.each([
  ["PATCH", "/account", { displayName: "Pilot A", language: "de", liveDefault: "off" }],
  ["PUT", `/live/${id}`, { visibility: "public", startedAt: "2025-06-01T10:00:00Z" }],
  ["POST", `/live/${id}/points`, { points: [livePoint(id, 1)] }],
])(
  "takes or refuses any body, and stores nothing unreadable: %s %#",
  async (method, path, body) => {
    const property = fc.asyncProperty(mutationsOf(body), async (mutated) => {
      // A repeated seq would not be stored.
      if (mutated?.points?.[0]?.seq === 1) mutated.points[0].seq = ++seq;
      expect([200, 400]).toContain((await call(method, path, mutated)).status);
    });
    await fc.assert(property, RUNS);
    liveViewSchema.parse((await call("GET", `/live/${token}`)).json);
  },
);

it("reads or refuses any upload", async () => {
  const t = SCRIPT_START_T + 40_000;
  const inputs = [
    { kind: "startNow", t },
    { kind: "task", t, task: makeTask({ turnpoints: makeTask().turnpoints.slice(3) }) },
    { kind: "segmentMark", t, takeoffT: t, mark: "auto" },
    { kind: "board", t, index: 0 },
  ];
  const texts = mutationsOf(glideUpload(30, { title: "", inputs })).map(JSON.stringify);
  const property = fc.asyncProperty(fc.oneof(texts, texts, fc.string()), async (text) => {
    const read = await flightJobs.readUpload(new TextEncoder().encode(text).buffer).catch((e) => e);
    if (read instanceof Error) expect(read).toBeInstanceOf(InputError);
    else if (read.flight) serverFlightSchema.parse(serverFlightOf(read.flight, "Pilot A"));
  });
  await fc.assert(property, { numRuns: 5 * RUNS.numRuns });
});

it("serves or refuses any range of a photo", async () => {
  const photo = photoBytes(140_000);
  const { mediaUrl } = (await call("PUT", `/live/${id}/media/${randomUUID()}`, photo)).json;
  const end = fc.oneof(fc.nat(150_000), fc.constantFrom("", "x", "-", 131_072, 1e30));
  const property = fc.asyncProperty(end, end, async (from, to) => {
    const reply = await call("GET", `/live/${token}${mediaUrl}`, undefined, {
      Range: `bytes=${from}-${to}`,
    });
    if (reply.status === 416) return;
    const [first = 0, last = 139_999] = reply.headers.get("Content-Range")?.match(/\d+/g) ?? [];
    expect(reply.bytes.equals(photo.subarray(Number(first), Number(last) + 1))).toBe(true);
  });
  await fc.assert(property, { numRuns: RUNS.numRuns / 2 });
});

it("believes only the address that the trusted proxy added, whatever comes before", () => {
  const { addressOf } = createRateLimiter({ ...api.services, config: { TRUSTED_PROXIES: 1 } });
  const of = (forwarded) => addressOf({ req: { header: () => forwarded } });
  const added = fc.oneof(fc.ipV4(), fc.ipV6(), fc.constant("fe80::1%a.b-c"));
  fc.assert(
    fc.property(fc.string(), added, (claimed, address) => {
      expect(of(claimed)).toBeTypeOf("string");
      expect(of(`${claimed}, ${address}`)).toBe(of(address));
    }),
  );
});

it("takes any reply of the mirror as a session, a refusal or a reason to retry", async () => {
  const mirror = createLiveTrack24({ url: api.url, user: "", password: "" }, undefined);
  const get = vi.spyOn(axios, "get");
  const part = fc.oneof(fc.string(), fc.constantFrom("OK", "NOK", "11401", "-", "e99", ".5", "\n"));
  const retry = ({ message }) => expect(message).toMatch(/^The mirror answered/);
  const property = fc.asyncProperty(fc.array(part, { maxLength: 2 }), async (parts) => {
    const data = parts.join("");
    get.mockResolvedValue({ status: 200, data });
    await mirror.login().then((sid) => {
      expect(data.trim()).toMatch(/^\d+$/);
      expect(sid === null ? 0 : sid & 0xffffff).toBe(Number(data) & 0xffffff);
    }, retry);
    await mirror.end({ sid: 1, pid: 1 }).then((taken) => {
      expect(data.trim()).toMatch(taken ? /^OK/ : /^NOK/);
    }, retry);
  });
  await fc.assert(property);
});
