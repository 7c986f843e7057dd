import axios, { type AxiosError } from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";

import { bearer, credentialKeeper } from "./credentials";

/** Every call to the backend. Its address follows the pilot's setting. */
export const api = axios.create({ timeout: 15_000, allowAbsoluteUrls: false });

/**
 * For calls that arriving fixes repeat themselves. The client's own retries wait on timers,
 * which Android stops while the screen is off.
 */
export const ONE_TRY = { "axios-retry": { retries: 0 } };

api.interceptors.request.use(async (request) => {
  if (!request.baseURL) throw new axios.AxiosError("No server is set.", "ERR_NO_SERVER");
  if (request.headers.has("Authorization")) return request;
  const credentials = await credentialKeeper.current().catch(() => null);
  const isIssuer = credentials?.server === request.baseURL;
  request.headers.set("Authorization", credentials && isIssuer ? bearer(credentials) : false);
  return request;
});

api.interceptors.response.use(undefined, (error: AxiosError) => {
  const sent = error.config?.headers.get("Authorization");
  if (error.response?.status === 401 && typeof sent === "string") credentialKeeper.onRefused(sent);
  throw error;
});

axiosRetry(api, {
  retries: 2,
  shouldResetTimeout: true,
  retryDelay: (attempt, error) => exponentialDelay(attempt, error, 250),
  retryCondition: ({ code, config, response }) =>
    config !== undefined && code !== "ERR_CANCELED" && (response?.status ?? 502) >= 502,
});
