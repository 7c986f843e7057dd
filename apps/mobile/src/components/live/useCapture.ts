import { distanceM } from "@packages/domain/geo/sphere";
import { mediaIdSchema } from "@packages/domain/live/ids";
import { liveHoldPoint } from "@packages/domain/tracker/readings";
import { MAX_CLIP_BYTES, MAX_PHOTO_BYTES } from "@packages/types/live";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useNotice } from "@/hooks/useNotice";
import { type CaptureKind, capture } from "@/platform/camera";
import { mediaFiles } from "@/platform/mediaFiles";
import { liveQueueRepository } from "@/repositories/liveQueueRepository";
import { mediaQueued } from "@/store/live/liveSlice";

const LANDING_FIELD_M = 300;

/** Where a pin would go now. While the track holds after a landing, so do its pins. */
function selectPin({ recording: { flight, tracker }, live }: RootState) {
  if (!flight || !tracker.fix || live.feed === "off") return null;
  const heldAt = live.feed === "held" ? liveHoldPoint(tracker) : null;
  const { lat, lon } = heldAt ?? tracker.fix;
  return {
    flightId: flight.id,
    t: tracker.fix.t,
    lat,
    lon,
    alt: heldAt ? null : tracker.fix.gnssAlt,
  };
}

export function useCapture(): (kind: CaptureKind) => Promise<void> {
  const { t } = useTranslation("live");
  const store = useStore<RootState>();
  const notify = useNotice();

  async function take(kind: CaptureKind) {
    const pinBefore = selectPin(store.getState());
    if (!pinBefore) return "needsLive";
    // A clip is sent as the camera wrote it, perhaps with the place that the hold keeps back.
    const here = store.getState().recording.tracker.fix ?? pinBefore;
    if (kind === "clip" && distanceM(here, pinBefore) > LANDING_FIELD_M) return "clipHeld";
    const taken = await capture(kind);
    if (typeof taken === "string") return taken;

    const pin = selectPin(store.getState()) ?? pinBefore;
    const id = mediaIdSchema.parse(randomUUID());
    const sizeBytes = await mediaFiles.keep(id, taken.uri);
    if (sizeBytes > (kind === "photo" ? MAX_PHOTO_BYTES : MAX_CLIP_BYTES)) {
      await mediaFiles.discard(id);
      return "refused";
    }
    await liveQueueRepository.addMedia({ id, ...pin });
    store.dispatch(mediaQueued());
    return "queued";
  }

  return async (kind) => {
    const outcome = await take(kind).catch(() => "refused" as const);
    if (outcome !== "cancelled") notify(t(`capture.${outcome}`));
  };
}
