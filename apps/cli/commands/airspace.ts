import type { SkipReason } from "@packages/domain/airspace/zone";
import { MAX_HAZARD_FILE_BYTES, readHazardFile } from "@packages/domain/hazards/hazardFile";
import type { Command } from "commander";

import { reportFiles } from "../reportFiles";

const REASONS: Record<SkipReason, string> = {
  position: "unreadable position",
  shape: "no usable outline",
  limit: "missing or unreadable floor or ceiling",
  time: "unreadable time",
};

export function addAirspaceCommand(program: Command): void {
  program
    .command("airspace")
    .description("count the zones of OpenAir files, and list those that cannot be read")
    .argument("<files...>")
    .option("--json", "print one line of JSON for each file")
    .action((files: string[], { json = false }: { json?: boolean }) =>
      reportFiles(files, json, {
        maxBytes: MAX_HAZARD_FILE_BYTES,
        read(bytes) {
          const { zones, skipped } = readHazardFile("zones", bytes);
          return { zones: zones.length, skipped };
        },
        describe: ({ zones, skipped }) => [
          ["Zones", String(zones)],
          ["Skipped", String(skipped.length)],
          ...skipped.map(({ line, name, reason }) => [
            `Line ${line}`,
            `${name}: ${REASONS[reason]}`,
          ]),
        ],
      }),
    );
}
