import type { LatLon } from "@packages/domain/geo/sphere";
import { i18n } from "@packages/i18n/i18n";
import type { Competition } from "@packages/types/competition";
import type { Draft } from "@packages/types/messenger";

import type { Format } from "@/format/format";

/** With points for decimals in every language, as other maps read them. */
const coordinatesOf = ({ lat, lon }: LatLon) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

function payloadText(draft: Draft, { tasks }: Competition, format: Format): string | null {
  const t = i18n.getFixedT(null, "competitions");
  switch (draft.kind) {
    case "text":
      return null;
    case "driverCard":
      return t("messenger.driver", draft.payload);
    case "location": {
      const { safety, t: time } = draft.payload;
      const place = `${coordinatesOf(draft.payload)} · ${format.time(Date.parse(time))}`;
      return safety ? `${t(`safety.${safety}`)}\n${place}` : place;
    }
    case "taskReopen":
      return t("messenger.reopened", {
        task: tasks.find(({ id }) => id === draft.payload.taskId)?.name ?? i18n.t("tasks:task"),
        time: format.dateTime(Date.parse(draft.payload.deadline)),
      });
  }
}

export function messageText(draft: Draft, competition: Competition, format: Format): string {
  return [payloadText(draft, competition, format), draft.body].filter(Boolean).join("\n");
}

/** One line of at most `length` letters. */
export function glanceAt(text: string, length: number): string {
  const letters = [...text.replace(/\s*\n\s*/g, " · ")];
  return letters.slice(0, length).join("") + (letters.length > length ? "…" : "");
}

/** A pilot who has stopped moving is as urgent to the organisers as their alert is to pilots. */
export function isAlarming(draft: Draft): boolean {
  return draft.urgent || (draft.kind === "location" && draft.payload.safety === "noMovement");
}
