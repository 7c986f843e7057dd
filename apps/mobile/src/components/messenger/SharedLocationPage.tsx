import {
  extendTrack,
  type FollowedPoint,
  type FollowedTrack,
  lastPosition,
  NO_TRACK,
} from "@packages/domain/live/followedTrack";
import type { FollowLink } from "@packages/domain/live/followLink";
import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { messengerIds as ids } from "@/testIds/competitions";
import { useColors } from "@/theme/theme";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { type Membership, memberPage } from "../competitions/memberPage";
import { FollowMap } from "../live/FollowMap";
import { LastPosition } from "../live/LastPosition";
import { useFollowedFlight } from "../live/useFollowedFlight";
import { MapMarker } from "../map/MapMarker";
import { useSharedLocation } from "./useSharedLocation";

/** The last position is the newer of the sent one and the live track's. */
function SentPlace({ sent, live = NO_TRACK }: { sent: FollowedPoint; live?: FollowedTrack }) {
  const colors = useColors();
  const track = useMemo(() => {
    const isNewer = sent.t > (lastPosition(live)?.t ?? -Infinity);
    return extendTrack({ ...live, pins: [] }, isNewer ? [sent] : []);
  }, [sent, live]);
  const last = lastPosition(track) ?? sent;
  return (
    <>
      <FollowMap track={track} last={last} onPin={() => {}}>
        <MapMarker position={sent} anchor="bottom">
          <MapPin size={40} color={colors.outline} fill={colors.accent} testID={ids.sentPlace} />
        </MapMarker>
      </FollowMap>
      <LastPosition track={track} last={last} />
    </>
  );
}

function SentPlaceOnTrack({ sent, link }: { sent: FollowedPoint; link: FollowLink }) {
  return <SentPlace sent={sent} live={useFollowedFlight(link).followed?.track} />;
}

function SharedLocation(membership: Membership) {
  const { t } = useTranslation("live");
  const { data, link, ...loading } = useSharedLocation(membership);
  return (
    <Page title={data?.author ?? t("follow.title")} subtitle={t("follow.title")} scroll={false}>
      {!data && <Pending {...loading} />}
      {data && (link ? <SentPlaceOnTrack sent={data} link={link} /> : <SentPlace sent={data} />)}
    </Page>
  );
}

export const SharedLocationPage = memberPage(SharedLocation);
