import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useInstrument } from "@/instruments/useInstrument";
import { endRequested } from "@/store/recording/recordingSlice";
import { cockpitIds } from "@/testIds/cockpit";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";

/** A landing closes nothing. On a hike-and-fly day it is not even a reason to ask. */
export function LandedOffer() {
  const { t } = useTranslation("cockpit");
  const dispatch = useDispatch();
  const landedT = useInstrument(({ flight, tracker }) =>
    flight?.kind === "flight" ? tracker.phase.landing?.t : undefined,
  );
  const [declinedT, setDeclinedT] = useState<number>();
  if (landedT === undefined || landedT === declinedT) return null;

  return (
    <View pointerEvents="box-none" className="absolute inset-x-3 bottom-[15%] items-center">
      <Banner
        tone="good"
        title={t("landed")}
        className="w-full max-w-md"
        testID={cockpitIds.landed}
      >
        <View className="flex-row gap-3">
          <Button
            large
            variant="secondary"
            label={t("keepRecording")}
            onPress={() => setDeclinedT(landedT)}
            className="flex-1 px-1"
          />
          <Button
            large
            label={t("menu.end")}
            onPress={() => dispatch(endRequested())}
            className="flex-1 px-1"
            testID={cockpitIds.landedEnd}
          />
        </View>
      </Banner>
    </View>
  );
}
