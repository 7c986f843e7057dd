import { useCallback, useEffect, useRef, useState } from "react";

import { watchChanges } from "@/db/changes";

export type Loaded<Data> = {
  /** Undefined until the first load ends. */
  data: Data | undefined;
  error: unknown;
  reload: () => void;
};

/**
 * Runs `load`, which must be a stable function, and again whenever a repository announces a
 * change to `topic`. The last data stays while it reloads.
 */
export function useLoaded<Data>(load: () => Promise<Data>, topic?: string): Loaded<Data> {
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});
  const newestRun = useRef(0);

  const reload = useCallback(() => {
    const run = ++newestRun.current;
    load().then(
      (data) => run === newestRun.current && setResult({ data }),
      (error) => run === newestRun.current && setResult(({ data }) => ({ data, error })),
    );
  }, [load]);

  useEffect(() => {
    reload();
    return topic ? watchChanges(topic, reload) : undefined;
  }, [reload, topic]);

  return { data: result.data, error: result.error, reload };
}
