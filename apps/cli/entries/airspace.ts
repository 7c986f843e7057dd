import { addAirspaceCommand } from "../commands/airspace";
import { runProgram } from "../runProgram";

void runProgram(addAirspaceCommand);
