import { getTimes } from "suncalc";

import type { LatLon } from "../geo/sphere";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";
import type { ActiveWindow } from "./zone";

const MONTHS = "JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC".split(" ");
const WEEKDAYS = "SUN MON TUE WED THU FRI SAT".split(" ");
/** Beyond these, the notice counts as active throughout. */
const MAX_DAYS = 1100;
const MAX_SCHEDULE_LENGTH = 1000;
const MAX_WINDOWS = 4000;
const MAX_SPAN_DAYS = 31;
/** For all the schedules of a file. Trying a rule on a day is one step, and a window is ten. */
const MAX_STEPS = 5_000_000;
const STEPS_PER_WINDOW = 10;

export type Effort = { steps: number };

type DayTest = (day: Date) => boolean;
type Clock = (midnight: number) => number;
type Period = { start: Clock; end: Clock; endDay: DayTest | null };
type Group = { days: DayTest[]; except: DayTest[]; periods: Period[] };

const WHOLE_DAY: Period = { start: (t) => t, end: (t) => t + DAY_MS, endDay: null };
const isClock = (token = "") => /^(\d{4}|SR|SS)$/.test(token);
const inCycle = (value: number, first: number, last: number) =>
  first <= last ? value >= first && value <= last : value >= first || value <= last;

/** Throws on anything that it does not understand. */
function readGroups(schedule: string, place: LatLon): Group[] {
  const tokens = schedule.replace(/\bAND\b|[,.]/g, " ").match(/H24|[A-Z]+|\d+|\S/g) ?? [];
  let at = 0;
  let month: number | null = null;
  const take = (token: string) => tokens[at] === token && ++at > 0;

  let lastSun: { midnight: number; times: ReturnType<typeof getTimes> } | undefined;
  function sunOn(midnight: number) {
    if (lastSun?.midnight !== midnight) {
      const noon = new Date(midnight + (12 - place.lon / 15) * HOUR_MS);
      lastSun = { midnight, times: getTimes(noon, place.lat, place.lon) };
    }
    return lastSun.times;
  }

  function dayOfMonth(): number {
    if (MONTHS.includes(tokens[at] ?? "")) month = MONTHS.indexOf(tokens[at++] ?? "");
    const day = Number(tokens[at++]);
    if (!(day >= 1 && day <= 31)) throw new RangeError(schedule);
    return day;
  }

  function days(): DayTest {
    if (take("DAILY") || take("DLY")) return () => true;
    const weekday = WEEKDAYS.indexOf(tokens[at] ?? "");
    if (weekday >= 0) {
      at++;
      const last = take("-") ? WEEKDAYS.indexOf(tokens[at++] ?? "") : weekday;
      if (last < 0) throw new RangeError(schedule);
      return (day) => inCycle(day.getUTCDay(), weekday, last);
    }
    const firstDay = dayOfMonth();
    const firstMonth = month;
    const lastDay = take("-") ? dayOfMonth() : firstDay;
    if (firstMonth === null) return (day) => inCycle(day.getUTCDate(), firstDay, lastDay);
    const last = (month ?? firstMonth) * 32 + lastDay;
    return (day) =>
      inCycle(day.getUTCMonth() * 32 + day.getUTCDate(), firstMonth * 32 + firstDay, last);
  }

  function clock(): Clock {
    const token = tokens[at++] ?? "";
    if (token === "SR" || token === "SS") {
      const sign = take("PLUS") ? 1 : take("MINUS") ? -1 : 0;
      const shiftMs = sign && sign * Number(tokens[at++]) * MINUTE_MS;
      return (midnight) => {
        const sun = sunOn(midnight)[token === "SR" ? "sunrise" : "sunset"];
        if (!sun || Number.isNaN(shiftMs)) throw new RangeError(schedule);
        return sun.getTime() + shiftMs;
      };
    }
    if (!/^(([01]\d|2[0-3])[0-5]\d|2400)$/.test(token)) throw new RangeError(schedule);
    const minutes = Number(token.slice(0, 2)) * 60 + Number(token.slice(2));
    return (midnight) => midnight + (token === "2359" ? DAY_MS : minutes * MINUTE_MS);
  }

  function period(): Period {
    if (take("H24")) return WHOLE_DAY;
    const start = clock();
    if (!take("-")) throw new RangeError(schedule);
    const endDay = isClock(tokens[at]) ? null : days();
    return { start, endDay, end: clock() };
  }

  const groups: Group[] = [];
  const atPeriod = () => isClock(tokens[at]) || tokens[at] === "H24";
  const atDays = () => at < tokens.length && !atPeriod() && tokens[at] !== "EXC";
  while (at < tokens.length) {
    const group: Group = { days: [], except: [], periods: [] };
    while (atDays()) group.days.push(days());
    if (take("EXC")) while (atDays()) group.except.push(days());
    while (atPeriod()) group.periods.push(period());
    if (take("EXC")) {
      while (atDays()) group.except.push(days());
      // Some of those days were the next group's, and nothing says which.
      if (at < tokens.length) throw new RangeError(schedule);
    }
    groups.push(group.periods.length > 0 ? group : { ...group, periods: [WHOLE_DAY] });
  }
  return groups;
}

function windowOn(midnight: number, { start, end, endDay }: Period): ActiveWindow {
  const from = start(midnight);
  for (let day = midnight; day <= midnight + MAX_SPAN_DAYS * DAY_MS; day += DAY_MS) {
    if ((!endDay || endDay(new Date(day))) && end(day) > from) return { from, to: end(day) };
  }
  throw new RangeError("The period never ends.");
}

function expand(groups: Group[], validity: ActiveWindow, effort: Effort): ActiveWindow[] {
  const firstDay = Math.floor(validity.from / DAY_MS) * DAY_MS - DAY_MS;
  const horizon = Math.min(validity.to, firstDay + MAX_DAYS * DAY_MS);
  const windows: ActiveWindow[] = [];
  let midnight = firstDay;
  for (; midnight < horizon && windows.length < MAX_WINDOWS; midnight += DAY_MS) {
    if (effort.steps > MAX_STEPS) break;
    const day = new Date(midnight);
    for (const { days, except, periods } of groups) {
      effort.steps += 1 + days.length + except.length;
      const listed = days.length === 0 || days.some((test) => test(day));
      if (!listed || except.some((test) => test(day))) continue;
      effort.steps += periods.length * STEPS_PER_WINDOW;
      for (const period of periods) windows.push(windowOn(midnight, period));
    }
  }
  return [...windows, { from: midnight, to: validity.to }]
    .map(({ from, to }) => ({ from: Math.max(from, validity.from), to: Math.min(to, validity.to) }))
    .filter(({ from, to }) => from < to);
}

/** The times that item D names within the validity, or null if it cannot be read. */
export function scheduleWindows(
  schedule: string,
  validity: ActiveWindow,
  place: LatLon,
  effort: Effort = { steps: 0 },
): ActiveWindow[] | null {
  if (schedule.length > MAX_SCHEDULE_LENGTH) return null;
  try {
    const windows = expand(readGroups(schedule, place), validity, effort);
    return windows.length > 0 ? windows : null;
  } catch {
    return null;
  }
}
