import type { Command } from "commander";

export function addFlightCommands(_program: Command): void {}
