import { makeTask, NOON, turnpointAt } from "@packages/domain/task/testing/tasks";
import { DAY_MS } from "@packages/domain/time/durations";
import { beforeEach, expect, test } from "vitest";

import { openTestDatabase } from "@/testing/testDatabase";
import { saveTask, taskRepository } from "./taskRepository";

beforeEach(async () => void (await openTestDatabase()));

const task = makeTask();

test("saving again replaces a task, and removing it takes its course along", async () => {
  await saveTask(task);
  await saveTask({ ...task, name: "Corrected" });
  expect(await taskRepository.all()).toEqual([{ ...task, name: "Corrected" }]);
  await taskRepository.saveCourse(task, { reachedT: [NOON, NOON], startT: NOON });
  await taskRepository.remove(task.id);
  expect(await taskRepository.find(task.id)).toBeNull();
  expect(await taskRepository.courseToResume(task, NOON)).toBeUndefined();
});

test("a course resumes on the same day, up to the first turnpoint that has changed", async () => {
  const attempt = { reachedT: [NOON, NOON + 1, NOON + 2], startT: NOON };
  await taskRepository.saveCourse(task, attempt);
  expect(await taskRepository.courseToResume(task, NOON + 3)).toEqual(attempt);
  expect(await taskRepository.courseToResume(task, NOON + DAY_MS)).toBeUndefined();
  const moved = { ...task, turnpoints: task.turnpoints.with(2, turnpointAt(3000, 900)) };
  expect((await taskRepository.courseToResume(moved, NOON + 3))?.reachedT).toHaveLength(2);
});
