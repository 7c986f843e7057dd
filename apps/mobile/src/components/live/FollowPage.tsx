import { type FollowedPoint, lastPosition } from "@packages/domain/live/followedTrack";
import type { FollowLink } from "@packages/domain/live/followLink";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Radio from "lucide-react-native/icons/radio";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useRouteParams } from "@/navigation/useRouteParams";
import { BUILT_IN_SERVER } from "@/platform/builtInServer";
import { useAppSelector } from "@/store/hooks";
import { selectServerUrl } from "@/store/server";
import { cn } from "@/theme/cn";
import { Banner } from "../common/Banner";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { FollowMap } from "./FollowMap";
import { LastPosition } from "./LastPosition";
import { MediaSheet } from "./MediaSheet";
import { useFollowedFlight } from "./useFollowedFlight";

function Follow(link: FollowLink) {
  const { t } = useTranslation(["live", "common"]);
  const { followed, error, gone } = useFollowedFlight(link);
  const [pin, setPin] = useState<FollowedPoint>();
  const { width, height } = useWindowDimensions();
  const wide = width > height;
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
        <View className={cn("flex-1", wide && "flex-row")}>
          <FollowMap track={followed.track} last={last} onPin={setPin} />
          <LastPosition track={followed.track} last={last} beside={wide} />
        </View>
      ) : (
        <EmptyState icon={Radio} title={t("follow.notYet")} text={t("follow.notYetHint")} />
      )}
      {pin && followed.track.pins.includes(pin) && (
        <MediaSheet server={link.server} pins={followed.track.pins} pin={pin} onShow={setPin} />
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
