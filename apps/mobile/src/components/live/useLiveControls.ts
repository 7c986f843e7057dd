import { writeFollowLink } from "@packages/domain/live/followLink";
import type { LiveMode } from "@packages/domain/live/visibility";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useLoaded } from "@/hooks/useLoaded";
import { useNotice } from "@/hooks/useNotice";
import { linkSharing } from "@/platform/linkSharing";
import { LIVE_SESSIONS, liveQueueRepository } from "@/repositories/liveQueueRepository";
import { useAppSelector } from "@/store/hooks";
import { holdLifted } from "@/store/live/liveSlice";
import { useAccount } from "../account/useAccount";

export function useLiveControls() {
  const { t } = useTranslation("live");
  const dispatch = useDispatch();
  const notify = useNotice();
  const { account, changeUser } = useAccount();
  const held = useAppSelector((state) => state.live.feed === "held");
  const queued = useAppSelector(({ live }) => live.feed === "on" && !live.reachable);
  const flightId = useAppSelector((state) => state.recording.flight?.id);
  const { data: session } = useLoaded(
    useCallback(async () => flightId && liveQueueRepository.session(flightId), [flightId]),
    LIVE_SESSIONS,
  );

  const linkTo = (token: string | null | undefined) =>
    account && token ? writeFollowLink({ server: account.server, token }) : null;

  return {
    mode: account?.user.liveDefault,
    setMode: (liveDefault: LiveMode) => changeUser({ liveDefault }),
    held,
    queued,
    refused: session?.state === "refused",
    liftHold: () => dispatch(holdLifted()),
    personalLink: linkTo(account?.user.privateToken),
    flightLink: session?.openedAs === "public" ? linkTo(session.token) : null,
    async share(link: string) {
      if ((await linkSharing.share(link)) === "copied") notify(t("link.copied"));
    },
  };
}
