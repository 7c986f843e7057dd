/** Long work that yields every few milliseconds, so that its caller can let a screen draw. */
export type Sliced<Result> = Generator<unknown, Result, void>;

export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Awaits `pause` between slices. A pause that throws abandons the work. */
export async function runInSlices<Result>(
  work: Sliced<Result>,
  pause: () => Promise<unknown> | undefined,
): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await pause();
  }
}
