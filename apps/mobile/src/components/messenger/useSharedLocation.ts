import { useCallback } from "react";

import { competitionApi } from "@/api/competitionApi";
import { useLoaded } from "@/hooks/useLoaded";
import { useRouteParams } from "@/navigation/useRouteParams";
import { messageRepository } from "@/repositories/messageRepository";
import type { Membership } from "../competitions/memberPage";

/** The place comes from the phone, so it shows offline too. `link` is the author's public live flight. */
export function useSharedLocation({ competition: { id }, user, server }: Membership) {
  const { messageId } = useRouteParams<"SharedLocation">();
  const sent = useLoaded(
    useCallback(async () => {
      const message = await messageRepository.get(user.id, id, Number(messageId));
      if (message?.kind !== "location") throw new Error("There is no such location.");
      const { author, authorId, payload } = message;
      return { ...payload, author, authorId, t: Date.parse(payload.t), alt: null, mediaUrl: null };
    }, [user.id, id, messageId]),
  );
  const authorId = sent.data?.authorId;
  const { data: token } = useLoaded(
    useCallback(async () => authorId && competitionApi.liveTokenOf(id, authorId), [id, authorId]),
  );
  return { ...sent, link: token ? { server, token } : null };
}
