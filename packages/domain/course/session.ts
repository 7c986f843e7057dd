import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/durations";
import type { FlightEvent, FlightState } from "../tracker/flightState";
import { climbBetween, isAltitudeSteady, JITTER_MS, type TrackPoint } from "../tracker/recent";
import { takeoffPoint } from "../tracker/runs";
import { isGroundTravel } from "../tracker/segments";
import type { CourseEvent } from "./courseEvent";

const LONGEST_TOUCH_MS = 30 * SECOND_MS;
const PROMPT_EVERY_MS = 10 * MINUTE_MS;
const ANSWER_WITHIN_MS = MINUTE_MS;
const AUTO_END_MS = 2 * HOUR_MS;
/** It takes this long to tell the ground from a hover that climbs or sinks. */
const SHORTEST_CONTACT_MS = 2 * SECOND_MS;
const LEVEL_MS = 0.3;

/** `still` may yet prove to be a hover; `down` lasts until the takeoff rule is passed. */
type Contact = { readonly from: TrackPoint; readonly stage: "slow" | "still" | "down" };

export type Session = {
  readonly touches: number;
  readonly contact: Contact | null;
  /** Null until the first fix. */
  readonly nextPromptT: number | null;
  /** When the prompt that is still unanswered came. */
  readonly promptedT: number | null;
  readonly paused: boolean;
  readonly ended: boolean;
};

export const NEW_SESSION: Session = {
  touches: 0,
  contact: null,
  nextPromptT: null,
  promptedT: null,
  paused: false,
  ended: false,
};

function stepContact(
  contact: Contact | null,
  flight: FlightState,
  point: TrackPoint,
): Contact | null {
  const { phase, runs, recent, sources } = flight;
  if (contact?.stage === "down" || phase.segments.length === 0) return contact;
  if (!runs.still) return contact?.stage === "still" ? { ...contact, stage: "down" } : null;
  if (!contact || !isAltitudeSteady(recent, sources.leading, contact.from.t)) {
    return { from: point, stage: "slow" };
  }
  if (contact.stage === "still" || point.t - contact.from.t < SHORTEST_CONTACT_MS) return contact;
  const level = Math.abs(climbBetween(contact.from, point, sources.leading) ?? 0) < LEVEL_MS;
  return level ? { ...contact, stage: "still" } : { from: point, stage: "slow" };
}

export function stepSession(
  session: Session,
  flight: FlightState,
  point: TrackPoint,
  events: { push(event: FlightEvent | CourseEvent): void },
): Session {
  const { t } = point;
  let { touches, promptedT, paused } = session;
  let nextPromptT = session.nextPromptT ?? t + PROMPT_EVERY_MS;

  if (promptedT !== null && !paused && t - promptedT >= ANSWER_WITHIN_MS) {
    paused = true;
    events.push({ type: "counterPaused", t });
  }
  if (t >= nextPromptT) {
    nextPromptT = t + PROMPT_EVERY_MS;
    promptedT ??= t;
    events.push({ type: "promptDue", t });
  }

  let contact = stepContact(session.contact, flight, point);
  const liftOff = contact?.stage === "down" ? takeoffPoint(flight) : null;
  if (contact && liftOff) {
    if (!paused && liftOff.t - contact.from.t <= LONGEST_TOUCH_MS + JITTER_MS) {
      touches++;
      events.push({ type: "touch", t: liftOff.t });
    }
    contact = null;
  }

  const { mode, landing, firstFixT } = flight.phase;
  const groundMs = mode === "fly" ? 0 : t - (landing?.t ?? firstFixT ?? t);
  const ended = groundMs >= AUTO_END_MS;
  if (ended && !session.ended) events.push({ type: "autoEnd", t });
  return { touches, contact, nextPromptT, promptedT, paused, ended };
}

export function answerPrompt(session: Session): Session {
  return { ...session, promptedT: null, paused: false };
}

/** As the logbook counts it, a touch does not stop the clock. */
export function airtimeMs({ phase, fix }: FlightState): number {
  const { segments } = phase;
  return segments
    .filter((segment) => !isGroundTravel(segment))
    .reduce((sum, { launch, landing }) => sum + ((landing ?? fix ?? launch).t - launch.t), 0);
}
