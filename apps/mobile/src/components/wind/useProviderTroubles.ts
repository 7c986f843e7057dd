import { PROVIDERS } from "@packages/domain/wind/providers";
import type { ProviderId } from "@packages/domain/wind/station";
import type { FeedHealth } from "@packages/types/wind";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useLoaded } from "@/hooks/useLoaded";
import { fetchFeedHealth } from "@/store/wind/windApi";
import type { Answer } from "@/store/wind/windSlice";

export type Trouble = { provider: ProviderId; kind: "down" | "key" | "off"; text: string };

/** One working feed is enough: AEMET's 10-minute route often fails beside a sound hourly one. */
function troubleOf(feeds: FeedHealth[]): Trouble["kind"] | null {
  const any = (...states: FeedHealth["state"][]) =>
    feeds.some(({ state }) => states.includes(state));
  if (feeds.length === 0 || any("ok", "starting")) return null;
  if (any("keyMissing", "keyExpired")) return "key";
  return any("failing", "frozen") ? "down" : "off";
}

/** Which of these providers deliver nothing at present. Asked anew with every good answer. */
export function useProviderTroubles(providers: ProviderId[], answer?: Answer): Trouble[] {
  const { t } = useTranslation("wind");
  const answeredAt = answer && !answer.fault ? answer.at : null;
  const { data: feeds = [] } = useLoaded(
    useCallback(async () => (answeredAt === null ? [] : fetchFeedHealth()), [answeredAt]),
  );
  return providers.flatMap((provider) => {
    const kind = troubleOf(feeds.filter((feed) => feed.provider === provider));
    const name = PROVIDERS[provider].name;
    return kind ? { provider, kind, text: t(`provider.${kind}`, { name }) } : [];
  });
}
