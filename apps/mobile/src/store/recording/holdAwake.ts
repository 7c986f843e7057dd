let allDone = Promise.resolve();

/** Keeps the background task that delivered a fix running until this work ends. */
export function holdAwake<Result>(work: Promise<Result>): Promise<Result> {
  allDone = Promise.allSettled([allDone, work]).then(() => {});
  return work;
}

/** Settles with all the work that has been held so far. */
export function heldWork(): Promise<void> {
  return allDone;
}
