import type { FollowedPoint, FollowedTrack } from "@packages/domain/live/followedTrack";
import { SECOND_MS } from "@packages/domain/time/durations";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { liveIds as ids } from "@/testIds/live";
import { cn } from "@/theme/cn";
import { Stat } from "../common/Stat";
import { Text } from "../common/Text";

type Props = {
  track: FollowedTrack;
  last: FollowedPoint /** A narrow column beside the map. */;
  beside?: boolean;
};

export function LastPosition({ track, last, beside }: Props) {
  const { t } = useTranslation("live");
  const format = useFormat();
  const age = format.age(useNow(SECOND_MS) - last.t);
  const { value, unit } = format.altitude(last.alt);
  return (
    <View className={cn("gap-1.5 px-3 py-2", beside ? "w-52" : "w-full max-w-2xl self-center")}>
      <View className="flex-row flex-wrap gap-2">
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
