import { randomUUID } from "node:crypto";

import { flightFiles, flights } from "@infra/drizzle/schema/flight";
import { liveMediaChunks, livePoints, liveSessions } from "@infra/drizzle/schema/live";
import { afterAll, describe, expect, it } from "vitest";

import { startServer } from "../../server";
import {
  callerOf,
  glideUpload,
  livePoint,
  PASSWORD,
  photoBytes,
  startTestApi,
} from "../../testing/testApi";
import { resetPassword } from "./resetPassword";

const api = await startTestApi();
afterAll(api.close);
const { db } = api.services.database;
const login = (email, password, call = api.stranger, headers = {}) =>
  call("POST", "/auth/login", { email, password }, headers);

describe("accounts", () => {
  it("registers an email once, however it is typed, and signs in", async () => {
    const details = { email: " Pilot.A@Example.org ", password: PASSWORD, displayName: "Zoë" };
    const made = await api.stranger("POST", "/auth/register", details);
    expect(made.status).toBe(201);
    expect(made.json.user).toMatchObject({ email: "pilot.a@example.org", liveDefault: "off" });
    expect(made.json.user).not.toHaveProperty("passwordHash");
    const again = { ...details, email: "PILOT.A@example.org" };
    expect((await api.stranger("POST", "/auth/register", again)).status).toBe(409);
    expect((await login("pilot.a@example.org", PASSWORD)).json.user).toEqual(made.json.user);
    expect((await login("pilot.a@example.org", "wrong")).status).toBe(401);
    expect((await login("nobody@example.org", PASSWORD)).status).toBe(401);
  });

  it("reads all of a long password", async () => {
    const details = { email: "long@example.org", password: `${"x".repeat(80)}a`, displayName: "L" };
    await api.stranger("POST", "/auth/register", details);
    expect((await login(details.email, `${"x".repeat(80)}b`)).status).toBe(401);
  });

  it.each([
    [{ password: "short" }, 400],
    [{ email: "no address" }, 400],
    [{ displayName: "a\u0000b" }, 400],
    [{ displayName: "x".repeat(20_000) }, 413],
  ])("refuses bad registration %#", async (fields, status) => {
    const details = { email: "bad@example.org", password: PASSWORD, displayName: "B", ...fields };
    expect((await api.stranger("POST", "/auth/register", details)).status).toBe(status);
  });

  it("keeps strangers and altered tokens out, and shows each pilot only their own", async () => {
    const [a, b] = [await api.register(), await api.register("Pilot B")];
    const [head, , signature] = a.token.split(".");
    const altered = callerOf(api.url, [head, b.token.split(".")[1], signature].join("."));
    for (const route of [
      "GET /account",
      "PATCH /account",
      "DELETE /account",
      "POST /account/password",
      "POST /account/link",
      "POST /auth/refresh",
    ]) {
      expect((await api.stranger(...route.split(" "))).status, route).toBe(401);
      expect((await altered(...route.split(" "))).status, route).toBe(401);
    }
    const changed = await b.call("PATCH", "/account", { id: a.user.id, liveDefault: "public" });
    expect(changed.json).toEqual({ ...b.user, liveDefault: "public" });
    expect((await a.call("POST", "/auth/refresh")).json.user).toEqual(a.user);
  });

  it("revokes earlier tokens when the password is changed or reset", async () => {
    const { call, user } = await api.register();
    const change = { password: "wrong", newPassword: "a new password" };
    expect((await call("POST", "/account/password", change)).status).toBe(403);
    const { json } = await call("POST", "/account/password", { ...change, password: PASSWORD });
    const renewed = callerOf(api.url, json.token);
    expect((await call("GET", "/account")).status).toBe(401);
    expect((await renewed("GET", "/account")).status).toBe(200);

    const password = await resetPassword(db, user.email.toUpperCase());
    expect((await renewed("GET", "/account")).status).toBe(401);
    expect((await login(user.email, password)).status).toBe(200);
    await expect(resetPassword(db, "nobody@example.org")).rejects.toThrow("No account");
  });

  it("limits wrong passwords across instances, whatever address a caller claims", async () => {
    const { user } = await api.register();
    const second = await startServer(api.services);
    const calls = [api.stranger, callerOf(second.url)];
    const tries = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        login(user.email, "wrong", calls[index % 2], { "X-Forwarded-For": `192.0.2.${index}` }),
      ),
    );
    await second.close();
    expect(tries.filter(({ status }) => status === 429)).toHaveLength(2);
    const refused = await login(user.email, PASSWORD);
    expect(refused.status).toBe(429);
    api.clock.aheadMs += Number(refused.headers.get("Retry-After")) * 1000;
    expect((await login(user.email, PASSWORD)).status).toBe(200);
  });

  it("deletes nothing for a wrong password, and everything for the right one", async () => {
    const { call, user } = await api.register();
    const upload = glideUpload(60, { privacy: "public" });
    const { token } = (await call("PUT", `/live/${upload.id}`, { visibility: "public" })).json;
    const batch = { points: [livePoint(upload.id, 1)] };
    await call("POST", `/live/${upload.id}/points`, batch);
    await call("PUT", `/live/${upload.id}/media/${randomUUID()}`, photoBytes());
    await call("POST", "/flights", upload);
    const tables = [flights, flightFiles, liveSessions, livePoints, liveMediaChunks];
    const counts = () => Promise.all(tables.map((table) => db.$count(table)));

    expect((await call("DELETE", "/account", { password: "wrong" })).status).toBe(403);
    expect(await counts()).toEqual([1, 1, 1, 1, 1]);
    expect((await call("DELETE", "/account", { password: PASSWORD })).status).toBe(204);
    expect(await counts()).toEqual([0, 0, 0, 0, 0]);
    expect((await call("POST", `/live/${upload.id}/points`, batch)).status).toBe(401);
    expect((await api.stranger("GET", `/live/${token}`)).status).toBe(404);
    expect((await api.stranger("GET", `/live/${user.privateToken}`)).status).toBe(404);
  });
});
