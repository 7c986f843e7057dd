import { isAxiosError } from "axios";

const FINAL_STATUSES = [400, 403, 409, 413, 415, 422];

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True when sending the same thing again would get the same answer. */
export function isFinalRefusal(status: number | undefined): boolean {
  return status !== undefined && FINAL_STATUSES.includes(status);
}
