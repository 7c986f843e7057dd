import workerpool from "workerpool";

import { flightJobs } from "../feature/flight/readUpload";

workerpool.worker(flightJobs);
