import { addFlightCommands } from "../commands/flight";
import { runProgram } from "../runProgram";

void runProgram(addFlightCommands);
