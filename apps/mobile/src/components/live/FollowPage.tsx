import {
  type FollowedPoint,
  type FollowedTrack,
  lastPosition,
} from "@packages/domain/live/followedTrack";
import type { FollowLink } from "@packages/domain/live/followLink";
import { SECOND_MS } from "@packages/domain/time/durations";
import { Image } from "expo-image";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Radio from "lucide-react-native/icons/radio";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { api } from "@/api/client";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useRouteParams } from "@/navigation/useRouteParams";
import { BUILT_IN_SERVER } from "@/platform/builtInServer";
import { useAppSelector } from "@/store/hooks";
import { selectServerUrl } from "@/store/server";
import { liveIds as ids } from "@/testIds/live";
import { Banner } from "../common/Banner";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { Sheet } from "../common/Sheet";
import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { FollowMap, isClip } from "./FollowMap";
import { useFollowedFlight } from "./useFollowedFlight";

function LastPosition({ track, last }: { track: FollowedTrack; last: FollowedPoint }) {
  const { t } = useTranslation("live");
  const format = useFormat();
  const age = format.age(useNow(SECOND_MS) - last.t);
  const { value, unit } = format.altitude(last.alt);
  return (
    <View className="w-full max-w-2xl gap-1.5 self-center px-3 py-2">
      <View className="flex-row gap-2">
        <Stat label={t("follow.age")} value={t("follow.ago", { age })} testID={ids.age} />
        <Stat label={t("follow.altitude")} value={value} unit={unit} testID={ids.altitude} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
        <Text
          selectable
          tabular
          variant="caption"
        >{`${last.lat.toFixed(5)}, ${last.lon.toFixed(5)}`}</Text>
        {track.stretches.length > 1 && <Text variant="caption">{t("follow.gaps")}</Text>}
      </View>
    </View>
  );
}

function Follow(link: FollowLink) {
  const { t } = useTranslation(["live", "common"]);
  const format = useFormat();
  const { followed, error, gone } = useFollowedFlight(link);
  const [photo, setPhoto] = useState<FollowedPoint | null>(null);
  const fileOf = (pin: FollowedPoint) =>
    api.getUri({ baseURL: link.server, url: `${pin.mediaUrl}` });
  const last = followed && lastPosition(followed.track);

  if (gone || !followed) {
    return (
      <Page title={t("follow.title")}>
        {gone ? (
          <EmptyState icon={Link2Off} title={t("follow.gone")} text={t("follow.goneHint")} />
        ) : (
          <Pending error={error} />
        )}
      </Page>
    );
  }
  return (
    <Page
      title={followed.pilot}
      subtitle={t(followed.ended ? "follow.ended" : "follow.title")}
      scroll={false}
    >
      {error ? (
        <Banner tone="warning" text={t("common:error.offline")} className="mx-3 mb-2" />
      ) : null}
      {last ? (
        <>
          <FollowMap
            track={followed.track}
            last={last}
            onPin={(pin) => (isClip(pin) ? Linking.openURL(fileOf(pin)) : setPhoto(pin))}
          />
          <LastPosition track={followed.track} last={last} />
        </>
      ) : (
        <EmptyState icon={Radio} title={t("follow.notYet")} text={t("follow.notYetHint")} />
      )}
      {photo && (
        <Sheet title={format.dateTime(photo.t)} onClose={() => setPhoto(null)}>
          <Image
            source={fileOf(photo)}
            accessibilityLabel={t("follow.photo")}
            contentFit="contain"
            style={{ height: 320 }}
          />
        </Sheet>
      )}
    </Page>
  );
}

export function FollowPage() {
  const { token, server: named } = useRouteParams<"Follow">();
  const own = useAppSelector(selectServerUrl);
  // A link opened in a browser belongs to the server that served the page.
  const server = named?.match(/^https?:\/\/\S+$/)?.[0] ?? (BUILT_IN_SERVER || own);
  return <Follow key={`${server} ${token}`} server={server} token={token} />;
}
