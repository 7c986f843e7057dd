import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

import { InputError } from "@packages/domain/errors/inputError";
import { HTTPException } from "hono/http-exception";
import workerpool from "workerpool";
import * as z from "zod";

import { serverBusy } from "./serverBusy";

type Jobs = Record<string, (...args: never[]) => unknown>;

export type WorkerPool<Offered extends Jobs> = {
  run: <Name extends keyof Offered & string>(
    job: Name,
    ...args: Parameters<Offered[Name]>
  ) => Promise<Awaited<ReturnType<Offered[Name]>>>;
  stop: () => Promise<void>;
};

type Limits = { maxWaiting: number; timeoutMs: number };

const MAX_HEAP_MB = 1024;

/** An error loses its class on the way between threads. */
const inputErrorSchema = z.object({
  name: z.literal("InputError"),
  code: z.string(),
  message: z.string(),
});

/** Runs the jobs of `infra/<name>.worker.ts` on threads that start when first needed. */
export function createWorkerPool<Offered extends Jobs>(
  name: string,
  { maxWaiting, timeoutMs }: Limits,
): WorkerPool<Offered> {
  const beside = (file: string) => new URL(file, import.meta.url);
  const fromSource = import.meta.url.endsWith(".ts");
  const script = fileURLToPath(beside(fromSource ? "sourceWorker.mjs" : `${name}.worker.mjs`));
  const pool = workerpool.pool(script, {
    workerType: "thread",
    // Half the cores stay free for live traffic and the database.
    maxWorkers: Math.min(4, Math.ceil(availableParallelism() / 2)),
    workerThreadOpts: {
      workerData: beside(`${name}.worker.ts`).href,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    },
  });

  return {
    async run(job, ...args) {
      if (pool.stats().pendingTasks >= maxWaiting) throw serverBusy();
      try {
        return await pool.exec(job, args).timeout(timeoutMs);
      } catch (error) {
        const refusal = inputErrorSchema.safeParse(error).data;
        if (refusal) throw new InputError(refusal.code, refusal.message);
        if (!(error instanceof workerpool.Promise.TimeoutError)) throw error;
        throw new HTTPException(422, { message: "This takes the server too long to work out." });
      }
    },
    stop: async () => void (await pool.terminate(true)),
  };
}
