export type Fault = "failing" | "keyMissing" | "keyExpired";

/** Its message is logged and served, so it holds no address, key or text of the provider's. */
export class FeedError extends Error {
  readonly fault: Fault;
  readonly status?: number;
  /** How long the provider wants to be left alone. */
  readonly holdMs?: number;

  constructor(message: string, more: { fault?: Fault; status?: number; holdMs?: number } = {}) {
    super(message);
    this.name = "FeedError";
    this.fault = more.fault ?? "failing";
    this.status = more.status;
    this.holdMs = more.holdMs;
  }
}
