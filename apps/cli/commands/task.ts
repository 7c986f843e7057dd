import { randomUUID } from "node:crypto";

import { MAX_IGC_BYTES, readIgc } from "@packages/domain/igc/readIgc";
import { measurePerformance } from "@packages/domain/scoring/performance";
import { readTask } from "@packages/domain/task/readTask";
import { type Task, taskIdSchema } from "@packages/domain/task/task";
import { isoTime } from "@packages/domain/task/taskDay";
import { MAX_TASK_BYTES } from "@packages/domain/task/taskError";
import { planOf } from "@packages/domain/task/taskPlan";
import { textOf } from "@packages/domain/text/textOf";
import type { Fix } from "@packages/domain/track/fix";
import type { Command } from "commander";

import { readInputFile, reportFiles } from "../reportFiles";

const km = (metres: number) => Math.round(metres) / 1000;
const time = (t: number | null) => (t === null ? null : isoTime(t).replace(".000Z", "Z"));

function flownReport(task: Task, fixes: Fix[]) {
  const { startT, essT, goalT, distanceM } = measurePerformance(task, fixes);
  return { start: time(startT), ess: time(essT), goal: time(goalT), flownKm: km(distanceM) };
}

function taskReport(bytes: Uint8Array, fixes: Fix[] | null) {
  const origin = { id: taskIdSchema.parse(randomUUID()), source: "file" } as const;
  const task = readTask(textOf(bytes), origin, Date.now());
  return {
    turnpoints: task.turnpoints.map(({ name, lat, lon, radius, role }) => ({
      name,
      lat,
      lon,
      radius,
      role,
    })),
    distanceKm: km(planOf(task).distanceM),
    ...(fixes && flownReport(task, fixes)),
  };
}

function describe(report: ReturnType<typeof taskReport>): string[][] {
  const rows = report.turnpoints.map(({ name, lat, lon, radius, role }, at, all) => [
    at === all.length - 1 ? role.replace("turn", "goal").replace("ess", "ess, goal") : role,
    name,
    lat.toFixed(5),
    lon.toFixed(5),
    `${radius} m`,
  ]);
  rows.push(["Distance", `${report.distanceKm} km`]);
  if (report.flownKm === undefined) return rows;
  return [
    ...rows,
    ["Start", report.start ?? "none"],
    ["ESS", report.ess ?? "none"],
    ["Goal", report.goal ?? "none"],
    ["Flown", `${report.flownKm} km`],
  ];
}

export function addTaskCommand(program: Command): void {
  program
    .command("task")
    .description("print the turnpoints and optimised distance of tasks")
    .argument("<file...>", "task files, or files that hold an XCTSK: or XCTSKZ: code")
    .option("--track <igc>", "check a flight against each task, on the flight's date")
    .option("--json", "print one line of JSON for each file")
    .action(async (files: string[], { track, json }: { track?: string; json?: boolean }) => {
      const flight = track ? readInputFile(track, MAX_IGC_BYTES).then(readIgc) : null;
      // A refused track is then reported for each task, like any other refusal.
      flight?.catch(() => {});
      await reportFiles(files, json ?? false, {
        maxBytes: MAX_TASK_BYTES,
        read: async (bytes) => taskReport(bytes, (await flight)?.fixes ?? null),
        describe,
      });
    });
}
