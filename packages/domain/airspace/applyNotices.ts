import { circle } from "./arc";
import { NAUTICAL_MILE_M, nominalM } from "./limit";
import { designatorsIn, outlinesIn } from "./noticeArea";
import type { Notice } from "./readNotices";
import { ALWAYS, type Ring, type Zone, zoneId } from "./zone";

/** The Q line rounds its limits to this. */
const LIMIT_SLACK_M = 35;
/** An enclosing circle larger than this says nothing about where the area is. */
const MAX_ROUGH_RADIUS_M = 50 * NAUTICAL_MILE_M;
/** Zones times their notices' windows. Beyond it a notice is drawn as an area of its own. */
const MAX_ADDED_WINDOWS = 10_000_000;
/** Naming a zone takes as much memory as this many windows. */
const WINDOWS_PER_MATCH = 19;

/** Restrictions, navigation warnings and activated control areas; never a deactivation. */
export function restricts({ code }: Notice): boolean {
  return /^[RW].(?!CD|CN)|^A[CTZ]CA/.test(code);
}

/** Without repeats, and without those that another replaces or cancels. */
export function inForce(notices: readonly Notice[]): Notice[] {
  const ended = new Set(notices.map(({ fir, ends }) => fir + ends));
  const distinct = new Map(
    notices.map((notice) => [notice.id + notice.schedule + notice.text, notice]),
  );
  return [...distinct.values()].filter((notice) => !ended.has(notice.fir + notice.id));
}

function remarkOf({ id, schedule, text }: Notice): string {
  return [id, schedule, text].filter(Boolean).join("\n");
}

function zoneOf(notice: Notice, polygon: Ring, name = `NOTAM ${notice.id}`): Zone {
  const { floor, ceiling, windows, code } = notice;
  return {
    id: zoneId(name, floor, ceiling, polygon),
    name,
    class: null,
    type: code.startsWith("RP") ? "P" : /^(RD|W)/.test(code) ? "Q" : "N",
    floor,
    ceiling,
    polygon,
    windows,
    byNotice: false,
    roughOutline: false,
    remarks: [remarkOf(notice)],
  };
}

function reachesBeyond(notice: Notice, zone: Zone): boolean {
  return (
    nominalM(notice.ceiling) > nominalM(zone.ceiling) + LIMIT_SLACK_M ||
    nominalM(notice.floor) < nominalM(zone.floor) - LIMIT_SLACK_M
  );
}

/** Gives the zones that each notice names. */
function createMatcher(zones: readonly Zone[]): (notice: Notice) => Set<Zone> {
  const named = new Map<string, Zone[]>();
  for (const zone of zones) {
    const codes = designatorsIn(zone.name).flatMap(({ exact, loose }) => [exact, loose]);
    for (const code of new Set(codes)) {
      if (!named.get(code)?.push(zone)) named.set(code, [zone]);
    }
  }
  let windowsLeft = MAX_ADDED_WINDOWS;
  return ({ text, windows }) => {
    const codes = designatorsIn(text);
    const groups = [
      ...new Set(codes.map(({ exact, loose }) => named.get(exact) ?? named.get(loose))),
    ];
    const added =
      groups.reduce((sum, group) => sum + (group?.length ?? 0), 0) *
      (WINDOWS_PER_MATCH + windows.length);
    if (added > windowsLeft) return new Set();
    windowsLeft -= added;
    return new Set(groups.flatMap((group) => group ?? []));
  };
}

/** A zone that is given twice is active whenever either says so. */
function merged(same: readonly [Zone, ...Zone[]]): Zone {
  if (same.length === 1) return same[0];
  const always = same.some(({ windows }) => windows === ALWAYS);
  return {
    ...same[0],
    windows: always ? ALWAYS : same.flatMap(({ windows }) => windows),
    byNotice: !always && same.some(({ byNotice }) => byNotice),
    remarks: [...new Set(same.flatMap(({ remarks }) => remarks))],
  };
}

/** The published zones, with the times that notices add to them, and the notices' own areas. */
export function applyNotices(published: readonly Zone[], notices: readonly Notice[]): Zone[] {
  const zones = new Map<string, [Zone, ...Zone[]]>();
  function add(zone: Zone): void {
    if (!zones.get(zone.id)?.push(zone)) zones.set(zone.id, [zone]);
  }

  published.forEach(add);
  const current = inForce(notices);
  const zonesNamedBy = createMatcher(current.length > 0 ? published : []);

  for (const notice of current) {
    const matches = zonesNamedBy(notice);
    const remarks = [remarkOf(notice)];
    if (!restricts(notice)) {
      // A deactivation changes no time, but the pilot can read it at its zone.
      for (const zone of matches) add({ ...zone, windows: [], remarks });
      continue;
    }
    for (const zone of matches) {
      add({ ...zone, windows: notice.windows, remarks });
      if (reachesBeyond(notice, zone)) add(zoneOf(notice, zone.polygon, `${zone.name} NOTAM`));
    }
    // A temporary area may name a published one only as a landmark.
    if (matches.size > 0 && /^(R[RDP]|A)/.test(notice.code)) continue;

    const outlines = outlinesIn(notice.text);
    for (const outline of outlines) add(zoneOf(notice, outline));
    if (outlines.length > 0 || matches.size > 0) continue;
    const rough = { ...zoneOf(notice, circle(notice.centre, notice.radiusM)), roughOutline: true };
    add(notice.radiusM > MAX_ROUGH_RADIUS_M ? { ...rough, type: "FIS" } : rough);
  }
  return [...zones.values()].map(merged);
}
