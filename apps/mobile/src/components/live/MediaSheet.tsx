import type { FollowedPoint } from "@packages/domain/live/followedTrack";
import { Image } from "expo-image";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";
import { Linking, useWindowDimensions, View } from "react-native";

import { api } from "@/api/client";
import { useFormat } from "@/hooks/useFormat";
import { liveIds as ids } from "@/testIds/live";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { isClip } from "./FollowMap";

/** The sheet's title, buttons and margins. */
const FRAME_DP = 164;

type Props = {
  server: string;
  pins: FollowedPoint[];
  pin: FollowedPoint;
  onShow: (pin: FollowedPoint | undefined) => void;
};

/** Steps through a flight's photos and clips, since pins of one place cover each other. */
export function MediaSheet({ server, pins, pin, onShow }: Props) {
  const { t } = useTranslation("live");
  const format = useFormat();
  const { height } = useWindowDimensions();
  const roomDp = Math.min(height * 0.65, height - FRAME_DP);
  const file = api.getUri({ baseURL: server, url: `${pin.mediaUrl}` });
  const index = pins.indexOf(pin);

  const steps = pins.length > 1 && (
    <View className="flex-1 flex-row items-center justify-center gap-6">
      <IconButton
        icon={ChevronLeft}
        label={t("follow.previous")}
        disabled={index === 0}
        onPress={() => onShow(pins[index - 1])}
        className="border border-edge bg-surface"
        testID={ids.previousPin}
      />
      <Text tabular variant="strong">{`${index + 1} / ${pins.length}`}</Text>
      <IconButton
        icon={ChevronRight}
        label={t("follow.next")}
        disabled={index === pins.length - 1}
        onPress={() => onShow(pins[index + 1])}
        className="border border-edge bg-surface"
        testID={ids.nextPin}
      />
    </View>
  );
  return (
    <Sheet title={format.dateTime(pin.t)} onClose={() => onShow(undefined)} footer={steps}>
      <View style={{ minHeight: roomDp }}>
        {isClip(pin) ? (
          <EmptyState icon={Video} title={t("follow.clip")}>
            <Button label={t("follow.open")} onPress={() => Linking.openURL(file)} />
          </EmptyState>
        ) : (
          <Image
            source={file}
            accessibilityLabel={t("follow.photo")}
            contentFit="contain"
            style={{ height: roomDp }}
          />
        )}
      </View>
    </Sheet>
  );
}
