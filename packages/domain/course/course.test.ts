import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { isoTime } from "../task/taskDay";
import { planOf } from "../task/taskPlan";
import { makeTask, NOON, ORIGIN, placeAt, turnpointAt } from "../task/testing/tasks";
import { runTracker, scriptedTrack } from "../testing/scriptedTrack";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";
import { pilotInputSchema } from "../tracker/samples";
import { initialTracker, stepTracker } from "../tracker/tracker";
import { courseOutcome } from "./course";
import { heightNeededM, readFinalGlide } from "./finalGlide";
import { isSpareFix } from "./thinning";

const east = (sec, more = {}) => ({ sec, kmh: 36, headingDeg: 90, ...more });
const west = (sec) => east(sec, { headingDeg: 270 });
const stand = (sec) => ({ sec, kmh: 0 });
const track = (legs, script = {}) =>
  scriptedTrack(legs, { start: ORIGIN, startT: NOON, ...script });
const input = (kind, more = {}) => pilotInputSchema.parse({ kind, t: NOON, ...more });
const fly = (task, samples, kind = "flight") =>
  runTracker([input("task", { task }), ...samples], kind);
const secondsOf = ({ events }, type) =>
  events.filter((event) => event.type === type).map(({ t }) => Math.round((t - NOON) / 1000));
const lead = ({ state }) => state.course.progress.attempts[0];
const at = (minutes) => isoTime(NOON + minutes * MINUTE_MS);
const launch = turnpointAt(0, 0, { role: "launch" });

describe("a race", () => {
  test("is flown in order, on the day of its fixes, and its state is plain JSON", () => {
    const run = fly(makeTask(), track([east(600)], { startT: NOON + 30 * DAY_MS }));
    const { reachedT, startT } = lead(run);
    const seconds = reachedT.slice(1).map((t) => (t - startT) / 1000);
    expect(startT).toBe(NOON + 30 * DAY_MS);
    expect(seconds).toEqual([100, 259, 499, 558]);
    expect(run.state.course.progress.flownM).toBeCloseTo(5600, 0);
    expect(JSON.parse(JSON.stringify(run.state.course))).toEqual(run.state.course);
  });

  test("a start before the gate does not count", () => {
    const run = fly(makeTask({ startTime: at(5) }), track([east(600)]));
    expect(lead(run)).toEqual({ reachedT: [NOON], startT: null });
    expect(run.state.course.progress.flownM).toBeLessThanOrEqual(1000);
  });

  test("a later gate replaces the start once the restart has caught up", () => {
    const task = makeTask({ laterGates: [at(5)] });
    const back = [east(270), west(200), east(40)];
    expect(lead(fly(task, track(back))).startT).toBe(NOON);
    expect(lead(fly(task, track([...back, east(500)]))).startT).toBe(NOON + 5 * MINUTE_MS);
  });

  test("elapsed time counts from the pilot's last crossing", () => {
    const run = fly(makeTask({ type: "elapsed" }), track([east(120), west(40), east(600)]));
    expect((lead(run).startT - NOON) / 1000).toBe(181);
  });

  test("walking counts for nothing", () => {
    const run = fly(makeTask(), track([east(250), stand(60), east(300, { kmh: 4 })]));
    expect(lead(run).reachedT).toHaveLength(2);
  });

  test("the deadline freezes progress, and reopening frees it", () => {
    const task = makeTask({ deadline: at(3) });
    const fixes = track([east(600)]);
    const frozen = fly(task, fixes);
    expect(frozen.state.course.progress).toMatchObject({ late: true });
    expect(frozen.state.course.progress.flownM).toBeCloseTo(1800, -2);
    expect(secondsOf(frozen, "deadlinePassed")).toEqual([181]);
    const reopen = input("reopen", { taskId: task.id, deadlineT: NOON + HOUR_MS });
    const reopened = fly(task, [...fixes.slice(0, 200), reopen, ...fixes.slice(200)]);
    expect(lead(reopened).reachedT).toHaveLength(5);
    expect(reopened.state.course.progress.late).toBe(false);
  });

  test("the distance left follows the optimised route round a corner", () => {
    const turnpoints = [launch, turnpointAt(8000, 3000, { radius: 2000 }), turnpointAt(0, 9000)];
    const fixes = track([east(300)]);
    const { progress } = fly(makeTask({ turnpoints }), fixes).state.course;
    const from = { ...launch, lat: fixes[300].lat, lon: fixes[300].lon };
    const exact = planOf(makeTask({ turnpoints: [from, ...turnpoints.slice(1)] })).distanceM;
    expect(Math.abs(progress.remainingM - exact)).toBeLessThan(3);
  });
});

describe("goal", () => {
  const turnpoints = [launch, turnpointAt(2000, 0, { radius: 100 })];
  const reached = (changes, legs, script) =>
    lead(fly(makeTask({ turnpoints, ...changes }), track(legs, script))).reachedT.length === 2;

  test("a line counts in the task's direction and within its width", () => {
    const from = (x, y) => ({ start: placeAt({ x, y }) });
    expect(reached({ goal: "line" }, [east(250)], from(0, 90))).toBe(true);
    expect(reached({ goal: "line" }, [east(250)], from(0, 120))).toBe(false);
    expect(reached({ goal: "line" }, [west(250)], from(3000, 0))).toBe(false);
  });

  test("an elevated goal needs its altitude, by GNSS or a calibrated altimeter", () => {
    const elevated = (goalAlt) => ({ goal: "elevated", goalAlt });
    expect(reached(elevated(1500), [east(250)])).toBe(true);
    expect(reached(elevated(1501), [east(250)])).toBe(false);
    expect(reached(elevated(1000), [east(250)], { gnss: false })).toBe(false);
    const qnh = input("qnh", { hpa: 1013.25, origin: "manual" });
    const task = makeTask({ turnpoints, ...elevated(1000) });
    expect(lead(fly(task, [qnh, ...track([east(250)], { gnss: false })])).reachedT).toHaveLength(2);
  });
});

describe("final glide", () => {
  const polar = { glideRatio: 10, speedMs: 10 };
  const glide = (script) =>
    readFinalGlide(
      fly(makeTask(), [input("polar", { polar }), ...track([east(300)], script)]).state,
    );

  test("is altitude less goal altitude less the height the way takes", () => {
    expect(glide({})).toEqual({
      marginM: expect.closeTo(741, 0),
      source: "gnss",
      windKnown: false,
    });
    expect(glide({ gnss: false })).toBeNull();
  });

  test("takes the headwind of each leg, and gives up when it allows no progress", () => {
    const legs = [0, 1000, 0].map((x) => ({ x, y: 0 }));
    expect(heightNeededM(legs, polar, { eastMs: 5, northMs: 3 })).toBeCloseTo(1000 / 15 + 1000 / 5);
    expect(heightNeededM(legs, polar, { eastMs: 10, northMs: 0 })).toBeNull();
  });
});

describe("hike-and-fly", () => {
  const board = turnpointAt(1000, 0, { kind: "landSign", radius: 200 });
  const task = makeTask({ type: "hikefly", turnpoints: [launch, board, turnpointAt(2000, 0)] });
  const confirm = input("board", { index: 1 });
  const hike = (samples, changes = {}) => fly({ ...task, ...changes }, samples, "hikefly");
  const landed = track([stand(5), east(100), stand(40)]);

  test("a board counts when landed inside its radius and confirmed", () => {
    expect(lead(hike(landed)).reachedT).toHaveLength(1);
    expect(secondsOf(hike(landed), "boardNear")).toHaveLength(1);
    expect(lead(hike([...landed, confirm])).reachedT).toHaveLength(2);
    expect(lead(hike([...landed.slice(0, 110), confirm])).reachedT).toHaveLength(1);
    const beforeDetection = [...landed.slice(0, 110), confirm, ...landed.slice(110)];
    expect(lead(hike(beforeDetection)).reachedT).toHaveLength(2);
  });

  test("not from afar, from the air, out of order or late", () => {
    const over = track([east(200), stand(40)]);
    const refused = [
      hike([...landed.slice(0, 3), confirm, ...landed.slice(3)]),
      hike([...over.slice(0, 100), confirm, ...over.slice(100)]),
      hike([...landed, input("board", { index: 2 })]),
      hike([...landed, confirm], { deadline: at(2) }),
    ];
    expect(refused.map((run) => lead(run).reachedT.length)).toEqual([1, 1, 1, 1]);
  });

  test("a resumed course keeps its turnpoints and can be finished on foot", () => {
    const resumed = lead(hike([...landed, confirm]));
    const walk = track([east(700, { kmh: 4 })], { start: board, startT: NOON + HOUR_MS });
    const run = runTracker([input("task", { task, resumed }), ...walk], "hikefly");
    expect(lead(run).reachedT.slice(0, 2)).toEqual(resumed.reachedT);
    expect(courseOutcome(run.state.course).finished).toBe(true);
  });

  test("20 minutes without movement raise an alert, until the deadline", () => {
    const rest = track([stand(2600)]);
    const answered = hike([...rest.slice(0, 1301), input("checkIn"), ...rest.slice(1301)]);
    expect(secondsOf(answered, "noMovement")).toEqual([1200, 2500]);
    expect(secondsOf(answered, "okGiven")).toEqual([1300]);
    expect(secondsOf(hike(rest, { deadline: at(15) }), "noMovement")).toEqual([]);
  });

  test("a check-in is due after an hour on foot", () => {
    const walk = track([{ sec: 3700, kmh: 4, headingDeg: 0 }]);
    expect(secondsOf(hike([...walk, input("checkIn")]), "checkInDue")).toEqual([3600]);
  });

  test("a start in mid-air is excused by a fix from the same local day", () => {
    const warnings = (fixT) => {
      const prior = input("priorFix", { fixT, utcOffsetMin: 120 });
      return secondsOf(hike([prior, ...track([east(30, { climbMs: -1 })])]), "midAirWarning");
    };
    expect(warnings(NOON - 13.5 * HOUR_MS)).toHaveLength(0);
    expect(warnings(NOON - 14.5 * HOUR_MS)).toHaveLength(1);
  });

  test("thinning changes no takeoff, landing or turnpoint", { timeout: 60_000 }, () => {
    const turnpoints = [launch, turnpointAt(400, 0, { radius: 200 }), turnpointAt(900, 0)];
    const leg = fc.record({
      sec: fc.integer({ min: 3, max: 90 }),
      kmh: fc.constantFrom(0, 2, 4, 4, 4.9, 7, 30),
      climbMs: fc.constantFrom(0, 0, 0.2, -1),
    });
    const outcome = (samples, thin) => {
      let state = initialTracker("hikefly");
      const seen = [];
      let kept = 0;
      for (const sample of [input("task", { task: { ...task, turnpoints } }), ...samples]) {
        if (thin && sample.kind === "fix" && isSpareFix(state, sample)) continue;
        const step = stepTracker(state, sample);
        state = step.state;
        kept++;
        const decisive = step.events.filter(({ type }) => /takeoff|landing|turnpoint/.test(type));
        seen.push(...decisive.map(({ type, t }) => [type, t]));
      }
      return { seen, kept };
    };
    fc.assert(
      fc.property(fc.array(leg, { minLength: 4, maxLength: 14 }), (legs) => {
        expect(outcome(track(legs), true).seen).toEqual(outcome(track(legs), false).seen);
      }),
    );
    expect(outcome(track([{ sec: 800, kmh: 4, headingDeg: 0 }]), true).kept).toBeLessThan(110);
  });
});

describe("touch-and-go", () => {
  const session = (samples) => runTracker(samples, "session");
  const touches = (legs, script) => session(track(legs, script)).state.course.session.touches;

  test("a touch is at most 30 s on the ground between air segments", () => {
    const contact = (sec) => touches([stand(10), east(30), stand(sec), east(15)]);
    expect([4, 25, 30, 31, 90].map(contact)).toEqual([1, 1, 1, 0, 0]);
    expect(touches([east(30), stand(25)])).toBe(0);
    expect(touches([east(30), stand(25), east(20)], { reportsSpeed: false })).toBe(1);
    expect(touches([east(30), stand(25), east(15)], { baro: false, gnss: false })).toBe(1);
  });

  test("a hover is no touch, though it may end in one", () => {
    const hover = { sec: 20, kmh: 1, climbMs: -0.5 };
    expect(touches([east(30), hover, east(15)])).toBe(0);
    expect(touches([east(30), hover, stand(20), east(15)])).toBe(1);
  });

  test("an unanswered prompt pauses the counter until it is answered", () => {
    const touch = [stand(10), east(20)];
    const fixes = track([east(670), ...touch, ...touch, east(500)]);
    const run = session([...fixes.slice(0, 700), input("promptAnswer"), ...fixes.slice(700)]);
    expect(secondsOf(run, "promptDue")).toEqual([600, 1200]);
    expect(secondsOf(run, "counterPaused")).toEqual([660]);
    expect(secondsOf(run, "touch")).toEqual([711]);
  });

  test("two hours on the ground end the session, once", () => {
    expect(secondsOf(session(track([east(30), stand(7300)])), "autoEnd")).toEqual([7231]);
  });
});
