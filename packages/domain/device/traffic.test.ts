import { expect, test } from "vitest";

import { leadingVario } from "./pairedDevice";
import { readSerial } from "./serialReader";
import { clockHour, hearTraffic, NO_TRAFFIC, targetsAt, threatAt } from "./traffic";

const PHONE = { lat: 46.68, lon: 7.85, altM: 2000 };
const OWN_FIX = "$GPRMC,134749.60,A,4857.88170,N,00705.83929,E,35.9,270.6,281224,,,D*61";
const PISTON = "$PFLAA,0,-1540,-1020,-1126,1,39103C!FJLKN,93,0,33,4.9,8*63";
const NEIGHBOUR = "$FNNGB,11,1FE3,Anna,1,46.68312,7.85210,2450,2.3,36.5,270*61";

function hear(lines, t = 0, from = NO_TRAFFIC) {
  const { decoded } = readSerial([], Buffer.from(`${lines.join("\n")}\n`));
  return decoded.reduce((traffic, message) => hearTraffic(traffic, message, t, PHONE), from);
}

test("FLARM's offsets start from the receiver's own fix, and else from the phone's", () => {
  const [target] = targetsAt(hear([OWN_FIX, PISTON]), 0);
  expect(target.position).toEqual({
    lat: expect.closeTo(48.95085, 4),
    lon: expect.closeTo(7.08335, 4),
  });
  expect(target).toMatchObject({
    name: "FJLKN",
    distanceM: expect.closeTo(1847, 0),
    aboveM: -1126,
  });
  expect(targetsAt(hear([PISTON]), 0)[0].position.lat).toBeCloseTo(46.6662, 3);
});

test("a target with no direction has a distance and no position", () => {
  const traffic = hear(["$PFLAA,0,13895,,-413,1,39299C!FJKLR,,,,0.0,8*4F"]);
  expect(targetsAt(traffic, 0)).toMatchObject([{ position: null, distanceM: 13895 }]);
});

test("one pilot heard by both systems is one target, and FANET does not clear FLARM's alarm", () => {
  const relayed = {
    kind: "flarm",
    address: "111FE3",
    name: null,
    level: 2,
    northM: 80,
    eastM: 60,
    aboveM: 5,
  };
  const both = hear([NEIGHBOUR], 1000, hearTraffic(hear([NEIGHBOUR]), relayed, 500, PHONE));
  expect(targetsAt(both, 1000)).toMatchObject([{ name: "Anna", level: 2, distanceM: 100 }]);
  expect(targetsAt(hear([NEIGHBOUR], 7000, both), 7000)).toMatchObject([{ level: 0, aboveM: 450 }]);
});

test("a pilot who has landed is no traffic", () => {
  expect(targetsAt(hear([NEIGHBOUR, "#FNF 11,1FE3,1,0,7,7,861A43310F0611"]), 0)).toEqual([]);
});

test.each([
  [5, [false, false]],
  [6, [false, true]],
  [31, [true]],
  [121, []],
])("after %d s of silence the FANET and FLARM targets are dim: %j", (seconds, dim) => {
  expect(targetsAt(hear([PISTON, NEIGHBOUR]), seconds * 1000).map((target) => target.dim)).toEqual(
    dim,
  );
});

test("an alarm ends when FLARM says so or falls silent", () => {
  const alarmed = hear(["$PFLAU,2,1,2,1,3,89,2,4,329,04C002*37"]);
  expect(threatAt(alarmed, 1000).level).toBe(3);
  expect(threatAt(alarmed, 6000)).toBeNull();
  expect(threatAt(hear(["$PFLAU,11,1,2,1,0,,0,,,*7C"], 1000, alarmed), 1000)).toBeNull();
});

test("bearings are told by the clock", () => {
  expect([0, 14, 89, 180, -180, -90, -20].map(clockHour)).toEqual([12, 12, 3, 6, 6, 9, 11]);
});

test("the preferred vario leads until it has been silent for five seconds", () => {
  const heardAt = { first: 100_000, second: 104_000 };
  const leadAt = (t) =>
    leadingVario([{ id: "first" }, { id: "second" }], (id) => heardAt[id], t)?.id;
  expect([104_900, 105_000, 109_000].map(leadAt)).toEqual(["first", "second", undefined]);
});
