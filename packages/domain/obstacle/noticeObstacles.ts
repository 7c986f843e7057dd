import { FOOT_M, NAUTICAL_MILE_M } from "../airspace/limit";
import { positionsIn } from "../airspace/noticeArea";
import type { Notice } from "../airspace/readNotices";
import { distanceM, type LatLon } from "../geo/sphere";
import type { Obstacle } from "./obstacle";

/** An obstacle that stands: not withdrawn, and not a mere pointer to another publication. */
const STANDING = /^O[BL](?!AW|CC|CD|CN|TT)/;
const STRUNG = /\b(CABLE\w*|CATENARY|LINE|ROPEWAY|SLACKLINE|HIGHLINE|ZIPLINE|WIRE)\b/;
const LENGTH = String.raw`\b(\d{1,5}(?:\.\d{1,3})?) ?(M|FT)\b`;
const ABOVE_SEA = new RegExp(`${LENGTH} ?AMSL|ELEV[A-Z: ]{1,8}${LENGTH}`, "g");
const ABOVE_GROUND = new RegExp(`${LENGTH} ?(?:AGL|HGT)|(?:HGT|HEIGHT)[: ]{1,3}${LENGTH}`, "g");
const SHORT_LONGITUDE = /\d ?[NS][ /]{0,3}(?=\d{6}(?:[.,]\d{1,4})? ?[EW])/g;

function greatestM(text: string, pattern: RegExp): number | null {
  let greatest = 0;
  for (const match of text.matchAll(pattern)) {
    const unitM = (match[2] ?? match[4]) === "FT" ? FOOT_M : 1;
    greatest = Math.max(greatest, Number(match[1] ?? match[3]) * unitM);
  }
  return greatest || null;
}

/**
 * Some offices leave off a longitude's leading zero. A digit lost elsewhere looks the same, so the
 * zero is put back only if that lands in the Q circle, whose centre is rounded to the minute.
 */
function placesIn(words: string, { centre, radiusM }: Notice): LatLon[] {
  const padded = positionsIn(words.replace(SHORT_LONGITUDE, (latitudeEnd) => `${latitudeEnd}0`));
  const plausible = padded.every((place) => distanceM(centre, place) <= radiusM + NAUTICAL_MILE_M);
  return plausible ? padded : positionsIn(words);
}

/** What a notice puts up at the positions in its text. The Q line's centre is too rough to use. */
export function obstaclesOf(notice: Notice): Obstacle[] {
  const { id, code, text, ceiling, windows } = notice;
  if (!STANDING.test(code)) return [];
  const words = text.replace(/\s+/g, " ");
  const heightM = greatestM(words, ABOVE_GROUND);
  // Some offices give the foot's elevation and some the top's, so the height is added to either.
  const elevationM = greatestM(words, ABOVE_SEA);
  const statedM = ceiling.reference === "sea" ? ceiling.metres : 0;
  const topM = Math.max(statedM, elevationM === null ? 0 : elevationM + (heightM ?? 0)) || null;

  const positions = placesIn(words, notice);
  const strung = positions.length > 1 && STRUNG.test(words);
  const name = `NOTAM ${id}`;
  return (strung ? [positions] : positions.map((position) => [position])).map((points) => ({
    name,
    points,
    topM,
    heightM,
    windows,
  }));
}
