import type { UserId } from "@packages/domain/live/ids";
import type { Competition } from "@packages/types/competition";
import type { Message } from "@packages/types/messenger";
import { useCallback } from "react";

import { useFormat } from "@/hooks/useFormat";
import { useLoaded } from "@/hooks/useLoaded";
import { MESSAGES, messageRepository } from "@/repositories/messageRepository";
import { glanceAt, messageText } from "@/store/competitions/messageText";

const PREVIEW_LENGTH = 70;

/** The newest message in a line, for a row that opens the messenger. */
export function useLastMessage(userId?: UserId, competition?: Competition): string | undefined {
  const format = useFormat();
  const id = competition?.id;
  const { data: last } = useLoaded(
    useCallback(async () => {
      if (!userId || !id) return undefined;
      const entries = await messageRepository.conversation(userId, id, 1);
      return entries.find((entry): entry is Message => "id" in entry);
    }, [userId, id]),
    MESSAGES,
  );
  if (!last || !competition) return undefined;
  return glanceAt(`${last.author}: ${messageText(last, competition, format)}`, PREVIEW_LENGTH);
}
