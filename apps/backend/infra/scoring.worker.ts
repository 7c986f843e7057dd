import workerpool from "workerpool";

import { scoringJobs } from "../feature/competition/measureTracks";

workerpool.worker(scoringJobs);
