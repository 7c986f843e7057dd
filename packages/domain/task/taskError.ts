import { InputError } from "../errors/inputError";

export const MAX_TASK_BYTES = 2_000_000;

const MESSAGES = {
  tooLarge: "This is too large for a task or a list of boards.",
  notTask: "This is not an XCTrack task: expected its JSON, an XCTSK: code or an XCTSKZ: code.",
  damaged: "The task is cut short or damaged.",
  badValue: "The task has a missing or wrong value at {field}.",
  turnpointCount: "A task needs 2 to {max} turnpoints; this has {found}.",
  sector: "Turnpoint {name} is a sector or a line, and only cylinders can be flown.",
  notBoards: "This is not a list of boards: expected XCTrack waypoints or a CUP file.",
  badBoard: "Line {line} has no name or no valid position.",
  noBoardMatches: "None of these {found} waypoints is named like a turnpoint of the task.",
};
export type TaskErrorCode = keyof typeof MESSAGES;

export function taskError(code: TaskErrorCode, details: Record<string, string | number> = {}) {
  const message = MESSAGES[code].replace(/\{(\w+)\}/g, (_, key: string) => String(details[key]));
  return new InputError(code, message, details);
}

export function isTaskErrorCode(code: string): code is TaskErrorCode {
  return Object.hasOwn(MESSAGES, code);
}
