import { isoTime } from "@packages/domain/task/taskDay";
import { MINUTE_MS } from "@packages/domain/time/durations";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useStore } from "react-redux";

import { useLoaded } from "@/hooks/useLoaded";
import { useNotice } from "@/hooks/useNotice";
import { exactPosition } from "@/platform/exactPosition";
import { MESSAGES, messageRepository } from "@/repositories/messageRepository";
import { type Content, storeDraft } from "@/store/competitions/drafts";
import { draftStored } from "@/store/competitions/messengerSlice";
import type { Membership } from "../competitions/memberPage";

const MESSAGES_AT_ONCE = 100;

/** Resolves to whether it is stored on the phone, from where it is sent. */
export type Post = (content: Content) => Promise<boolean>;

export function useConversation({ user: { id: userId }, competition: { id } }: Membership) {
  const [limit, setLimit] = useState(MESSAGES_AT_ONCE);
  const loaded = useLoaded(
    useCallback(() => messageRepository.conversation(userId, id, limit), [userId, id, limit]),
    MESSAGES,
  );
  const showOlder = () => (loaded.data?.length ?? 0) >= limit && setLimit(limit + MESSAGES_AT_ONCE);
  return { ...loaded, showOlder };
}

/** The recorder's own fix saves waiting for the receiver. A practice flight's is not where the pilot is. */
async function presentPlace({ recording: { flight, tracker } }: RootState) {
  const { fix } = tracker;
  const isFresh = fix && flight?.origin === "recorded" && Date.now() - fix.t < MINUTE_MS;
  const { lat, lon } = isFresh ? fix : await exactPosition();
  return { lat, lon, t: isoTime(Date.now()) };
}

export function useComposer({ user, competition }: Membership) {
  const { t } = useTranslation(["competitions", "common"]);
  const dispatch = useDispatch();
  const store = useStore<RootState>();
  const notify = useNotice();
  const [text, setText] = useState("");
  const [urgent, setUrgent] = useState(false);
  const [locating, setLocating] = useState(false);

  const post: Post = async (content) => {
    try {
      await storeDraft(user.id, competition.id, content);
      dispatch(draftStored());
      return true;
    } catch {
      notify(t("common:error.save"));
      return false;
    }
  };

  return {
    ...{ text, setText, urgent, setUrgent, locating, post },

    async send() {
      if (!text.trim()) return;
      // Cleared first, so that a second press sends nothing and the next message starts afresh.
      setText("");
      setUrgent(false);
      if (await post({ kind: "text", body: text, urgent })) return;
      setText(text);
      setUrgent(urgent);
    },

    async sendLocation() {
      setLocating(true);
      await presentPlace(store.getState()).then(
        (payload) => post({ kind: "location", payload }),
        () => notify(t("messenger.noLocation")),
      );
      setLocating(false);
    },
  };
}
