import { addTaskCommand } from "../commands/task";
import { runProgram } from "../runProgram";

void runProgram(addTaskCommand);
