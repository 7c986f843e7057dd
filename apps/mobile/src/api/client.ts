import axios from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";

/** Every call to the backend. Its address follows the pilot's setting. */
export const api = axios.create({ timeout: 15_000 });

/**
 * For calls that arriving fixes repeat themselves. The client's own retries wait on timers,
 * which Android stops while the screen is off.
 */
export const ONE_TRY = { "axios-retry": { retries: 0 } };

api.interceptors.request.use((request) => {
  if (!request.baseURL) throw new axios.AxiosError("No server is set.", "ERR_NO_SERVER");
  return request;
});

axiosRetry(api, {
  retries: 2,
  shouldResetTimeout: true,
  retryDelay: (attempt, error) => exponentialDelay(attempt, error, 250),
  retryCondition: ({ code, config, response }) =>
    config !== undefined && code !== "ERR_CANCELED" && (response?.status ?? 502) >= 502,
});
