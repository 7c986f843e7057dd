import { watchChanges } from "./changes";

/** Runs `load` once, and again only after a change to `topic` or a failure. */
export function keptUntilChange<Data>(
  topic: string,
  load: () => Promise<Data>,
): () => Promise<Data> {
  let kept: Promise<Data> | null = null;
  watchChanges(topic, () => {
    kept = null;
  });
  return () => {
    kept ??= load().catch((error) => {
      kept = null;
      throw error;
    });
    return kept;
  };
}
