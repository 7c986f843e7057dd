// Starts a worker from its TypeScript source, for tests: a thread inherits no loader.
import { workerData } from "node:worker_threads";

import { register } from "tsx/esm/api";

register();
await import(workerData);
