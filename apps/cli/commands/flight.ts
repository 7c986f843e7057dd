import { eventLog } from "@packages/domain/analysis/eventLog";
import { thermalsOf } from "@packages/domain/analysis/thermals";
import { MAX_IGC_BYTES, readIgc } from "@packages/domain/igc/readIgc";
import { writeIgc } from "@packages/domain/igc/writeIgc";
import { runToEnd } from "@packages/domain/time/slices";
import { sharedFixes, trackRecording } from "@packages/domain/tracker/summary";
import type { AltitudeRange } from "@packages/domain/tracker/summarySchema";
import { scoreRecording } from "@packages/domain/xc/scoreRecording";
import type { XcKind } from "@packages/domain/xc/xcScore";
import type { Command } from "commander";

import { readInputFile, reportFiles } from "../reportFiles";

type FlightOptions = { json?: boolean; score: boolean; timing?: boolean };
type FlightReport = Awaited<ReturnType<typeof flightReport>>;

const XC_NAMES: Record<XcKind, string> = {
  free: "free flight",
  flat: "flat triangle",
  fai: "FAI triangle",
  closedFlat: "closed flat triangle",
  closedFai: "closed FAI triangle",
};

const isoTime = (t: number) => new Date(t).toISOString().replace(".000", "");
const hundredths = (value: number) => Math.round(value * 100) / 100;
const wholeMetres = (range: AltitudeRange | null) =>
  range && { min: Math.round(range.min), max: Math.round(range.max) };

async function flightReport(bytes: Uint8Array, options: FlightOptions) {
  const began = performance.now();
  const igc = await readIgc(bytes);
  const wasRead = performance.now();
  const { events, observe } = eventLog();
  const tracked = trackRecording(igc.fixes, igc.kind, { observe });
  const thermals = thermalsOf({ ...tracked, events }).length;
  const wasTracked = performance.now();
  const xc = options.score ? runToEnd(scoreRecording(tracked)) : null;
  const timingMs = {
    read: hundredths(wasRead - began),
    track: hundredths(wasTracked - wasRead),
    score: options.score ? hundredths(performance.now() - wasTracked) : 0,
  };

  const { fixCount, span, baroAlt, gnssAlt, segments, stats } = tracked.summary;
  return {
    date: igc.date,
    pilot: igc.pilot,
    glider: igc.glider,
    fixes: fixCount,
    skippedLines: igc.skippedLines,
    firstFix: span && isoTime(span.firstFixT),
    lastFix: span && isoTime(span.lastFixT),
    baroAlt: wholeMetres(baroAlt),
    gnssAlt: wholeMetres(gnssAlt),
    flights: segments
      .filter((segment) => !segment.groundTravel)
      .map(({ takeoffT, landingT }) => ({
        takeoff: isoTime(takeoffT),
        landing: isoTime(landingT),
      })),
    airtimeSec: stats.airtime,
    thermals,
    xc: xc && {
      kind: xc.kind,
      distanceKm: hundredths(xc.distanceKm),
      points: hundredths(xc.points),
    },
    timingMs: options.timing ? timingMs : undefined,
  };
}

function describe(report: FlightReport): string[][] {
  const { fixes, skippedLines, flights, airtimeSec, xc, timingMs } = report;
  const clock = (time: string | null) => time?.slice(11, 19) ?? "-";
  const between = (from: string | null, to: string | null) => `${clock(from)} to ${clock(to)} UTC`;
  const heights = (range: FlightReport["baroAlt"]) =>
    range ? `${range.min} to ${range.max} m` : "-";
  const minutes = Math.floor(airtimeSec / 60);
  return [
    ["Date", report.date],
    ["Pilot", report.pilot ?? "-"],
    ["Glider", report.glider ?? "-"],
    ["Fixes", `${fixes}, ${between(report.firstFix, report.lastFix)}`],
    ...(skippedLines > 0 ? [["Skipped lines", String(skippedLines)]] : []),
    ["Pressure altitude", heights(report.baroAlt)],
    ["GNSS altitude", heights(report.gnssAlt)],
    ...flights.map(({ takeoff, landing }, at) => [`Flight ${at + 1}`, between(takeoff, landing)]),
    ["Airtime", `${Math.floor(minutes / 60)} h ${minutes % 60} min`],
    ["Thermals", String(report.thermals)],
    ...(xc ? [["Score", `${xc.points} points, ${xc.distanceKm} km ${XC_NAMES[xc.kind]}`]] : []),
    ...Object.entries(timingMs ?? {}).map(([step, ms]) => [`Time to ${step}`, `${ms} ms`]),
  ];
}

async function exportFlight(file: string): Promise<void> {
  const igc = await readIgc(await readInputFile(file, MAX_IGC_BYTES));
  process.stdout.write(writeIgc(sharedFixes(trackRecording(igc.fixes, igc.kind)), igc));
}

export function addFlightCommands(program: Command): void {
  program
    .command("flight")
    .description("print the flights, altitudes and cross-country score of IGC files")
    .argument("<files...>")
    .option("--json", "print one line of JSON for each file")
    .option("--no-score", "leave out the cross-country score")
    .option("--timing", "add the time taken to read, track and score")
    .action((files: string[], options: FlightOptions) =>
      reportFiles(files, options.json ?? false, {
        maxBytes: MAX_IGC_BYTES,
        read: (bytes) => flightReport(bytes, options),
        describe,
      }),
    );

  program
    .command("export")
    .description("print an IGC file's flight as the app writes it")
    .argument("<file>")
    .action(exportFlight);
}
