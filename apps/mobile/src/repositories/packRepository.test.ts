import { expect, test } from "vitest";

import { openTestDatabase } from "@/testing/testDatabase";
import { packRepository } from "./packRepository";

const KEY = { latFloor: 46, lonFloor: 7, kind: "heights" };
const STORED = { id: "first", storedAt: 1, bytes: 2, provider: null };

test("an interrupted download fails, and an interrupted refresh keeps the old data", async () => {
  await openTestDatabase();
  await packRepository.queue(KEY);
  await packRepository.setState(KEY, "downloading");
  await packRepository.failUnfinished();
  expect(await packRepository.list()).toEqual([{ ...KEY, state: "failed", stored: null }]);

  await packRepository.complete(KEY, STORED);
  await packRepository.queue(KEY);
  await packRepository.failUnfinished();
  expect(await packRepository.list()).toEqual([{ ...KEY, state: "failed", stored: STORED }]);
});
