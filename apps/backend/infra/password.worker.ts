import workerpool from "workerpool";

import { passwordJobs } from "../feature/account/passwords";

workerpool.worker(passwordJobs);
