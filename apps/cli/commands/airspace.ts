import type { Command } from "commander";

export function addAirspaceCommand(_program: Command): void {}
