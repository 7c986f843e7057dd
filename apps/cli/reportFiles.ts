import { readFileSync, statSync } from "node:fs";

import { InputError } from "@packages/domain/errors/inputError";

export type FileReader<Report> = {
  maxBytes: number;
  read: (bytes: Uint8Array) => Report | Promise<Report>;
  /** The readable form, as rows of a table. */
  describe: (report: Report) => (readonly string[])[];
};

export async function readInputFile(file: string, maxBytes: number): Promise<Uint8Array> {
  if (statSync(file).size > maxBytes) {
    throw new InputError("tooLarge", `The file is over ${Math.floor(maxBytes / 1e6)} MB.`);
  }
  return readFileSync(file);
}

function table(rows: (readonly string[])[]): string {
  const widths: number[] = [];
  for (const row of rows) {
    // A row's last cell is never padded, so a long note does not widen its column.
    row.slice(0, -1).forEach((cell, column) => {
      widths[column] = Math.max(widths[column] ?? 0, cell.length);
    });
  }
  const lines = rows.map((row) => row.map((cell, at) => cell.padEnd(widths[at] ?? 0)).join("  "));
  // Text from a file must not steer the terminal.
  return lines.map((line) => `  ${line.replace(/\p{Cc}/gu, " ").trimEnd()}`).join("\n");
}

/** Prints one report for each file, in order. A refused file sets exit status 1 and stops no other. */
export async function reportFiles<Report extends object>(
  files: string[],
  json: boolean,
  reader: FileReader<Report>,
): Promise<void> {
  for (const file of files) {
    try {
      const report = await reader.read(await readInputFile(file, reader.maxBytes));
      console.log(
        json ? JSON.stringify({ file, ...report }) : `${file}\n${table(reader.describe(report))}`,
      );
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      process.exitCode = 1;
      if (json) console.log(JSON.stringify({ file, error: error.message }));
      else console.error(`${file}: ${error.message}`);
    }
  }
}
