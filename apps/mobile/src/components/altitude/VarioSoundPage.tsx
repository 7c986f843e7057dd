import { VARIO_SOUND_LIMITS } from "@packages/domain/altitude/varioTone";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Page } from "@/components/common/Page";
import { SliderRow } from "@/components/common/SliderRow";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useFormat } from "@/hooks/useFormat";
import { altitudeIds } from "@/testIds/altitude";
import { useVarioSound } from "./useVarioSound";

/** A slider's steps carry rounding errors that would fall outside its own limits. */
const tidy = (value: number) => Number(value.toFixed(2));

/** The test slider counts from its left end, since the control draws a value of 0 there. */
const TEST_RANGE_MS = 8;

export function VarioSoundPage() {
  const { t } = useTranslation("altitude");
  const format = useFormat();
  const { sound, change, changeVolume, testClimbMs, test } = useVarioSound();
  return (
    <Page title={t("sound.title")}>
      <SwitchRow
        icon={Volume2}
        title={t("sound.on")}
        detail={t("sound.onHint")}
        value={sound.on}
        onChange={(on) => change({ on })}
        testID={altitudeIds.soundOn}
      />
      <View className="gap-2">
        <SliderRow
          title={t("sound.volume")}
          shown={t("sound.percent", { value: Math.round(sound.volume * 100) })}
          value={sound.volume}
          {...VARIO_SOUND_LIMITS.volume}
          step={0.05}
          onChange={(volume) => changeVolume(tidy(volume))}
        />
        <SliderRow
          title={t("sound.climb")}
          shown={format.vario(sound.climbMs).text}
          value={sound.climbMs}
          {...VARIO_SOUND_LIMITS.climbMs}
          step={0.1}
          onChange={(climbMs) => change({ climbMs: tidy(climbMs) })}
        />
        <SliderRow
          title={t("sound.sink")}
          shown={format.vario(sound.sinkMs).text}
          value={sound.sinkMs}
          {...VARIO_SOUND_LIMITS.sinkMs}
          step={0.1}
          onChange={(sinkMs) => change({ sinkMs: tidy(sinkMs) })}
        />
      </View>
      <SliderRow
        title={t("sound.test")}
        shown={format.vario(testClimbMs).text}
        value={testClimbMs + TEST_RANGE_MS}
        min={0}
        max={2 * TEST_RANGE_MS}
        step={0.1}
        onChange={(position) => test(tidy(position - TEST_RANGE_MS))}
        testID={altitudeIds.soundTest}
      />
    </Page>
  );
}
