/** The socket's and the driver's codes, and PostgreSQL's for a lost link, no room and a shutdown. */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|CONNECT|08|53|57P)/;

/** A failed query's own message holds its parameters; the cause names the fault without them. */
export function faultOf(error: Error): Error {
  return error.cause instanceof Error ? error.cause : error;
}

/** Whether the same call may well succeed later. */
export function isOutage(fault: Error): boolean {
  return "code" in fault && OUTAGE_CODE.test(String(fault.code));
}
