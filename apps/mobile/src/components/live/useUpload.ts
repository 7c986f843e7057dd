import type { FlightId } from "@packages/domain/track/ids";
import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { useLoaded } from "@/hooks/useLoaded";
import { flightRepository } from "@/repositories/flightRepository";
import { UPLOADS, type UploadChoice, uploadRepository } from "@/repositories/uploadRepository";
import { uploadRequested } from "@/store/live/liveSlice";
import { useAccount } from "../account/useAccount";

export const PRIVATELY: UploadChoice = { privacy: "private", guide: false };

export function useUpload(flightId: FlightId) {
  const dispatch = useDispatch();
  const userId = useAccount().account?.user.id ?? null;
  const load = useCallback(
    () => Promise.all([flightRepository.find(flightId), uploadRepository.find(flightId)]),
    [flightId],
  );
  const [flight, upload] = useLoaded(load, UPLOADS).data ?? [];

  return {
    flight,
    upload,
    /** Signed in, and the flight is this account's or nobody's yet. */
    canShare: userId !== null && (upload?.userId ?? userId) === userId,
    async request(choice: UploadChoice) {
      await uploadRepository.request(flightId, userId, choice);
      dispatch(uploadRequested());
    },
  };
}
