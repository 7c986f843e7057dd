const unfinished = new Set<Promise<unknown>>();

/** Keeps the background task that delivered a fix running until this work ends. */
export function holdAwake<Result>(work: Promise<Result>): Promise<Result> {
  const release = () => unfinished.delete(work);
  unfinished.add(work);
  work.then(release, release);
  return work;
}

export async function heldWork(): Promise<void> {
  await Promise.allSettled([...unfinished]);
}
