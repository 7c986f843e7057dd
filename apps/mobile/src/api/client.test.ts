import { AxiosError } from "axios";
import { expect, it, vi } from "vitest";

import { api } from "./client";
import { credentialKeeper } from "./credentials";

const credentials = { server: "http://127.0.0.1:1", token: "good" };

api.defaults.adapter = async (config) => {
  if (config.headers.get("Authorization") === "Bearer good") return { status: 200, config };
  throw new AxiosError("refused", "ERR_BAD_REQUEST", config, null, { status: 401 });
};

const statusAt = (baseURL) =>
  api.get("/account", { baseURL }).then(
    ({ status }) => status,
    ({ status }) => status,
  );

it("sends the token only to the server that issued it, and reports only that server's 401", async () => {
  credentialKeeper.onRefused = vi.fn();
  credentialKeeper.current = async () => credentials;
  expect(await statusAt(credentials.server)).toBe(200);
  expect(await statusAt("http://127.0.0.1:2")).toBe(401);

  credentialKeeper.current = () => Promise.reject(new Error("The keychain is locked."));
  expect(await statusAt(credentials.server)).toBe(401);
  expect(credentialKeeper.onRefused).not.toHaveBeenCalled();
  credentialKeeper.current = async () => ({ ...credentials, token: "old" });
  await statusAt(credentials.server);
  expect(credentialKeeper.onRefused).toHaveBeenCalledWith("Bearer old");
});
