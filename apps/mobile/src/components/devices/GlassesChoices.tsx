import { BRIGHTEST, MOST_GLASSES_ROWS } from "@packages/domain/device/activeLook";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import {
  GLASSES_VALUES,
  glassesBrightnessPreference,
  glassesValuesPreference,
} from "@/store/devices/devicePreferences";
import { devicesIds } from "@/testIds/devices";
import { SliderRow } from "../common/SliderRow";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";

export function GlassesChoices() {
  const { t } = useTranslation("devices");
  const [chosen, choose] = usePreference(glassesValuesPreference);
  const [brightness, setBrightness] = usePreference(glassesBrightnessPreference);
  const format = useFormat();
  return (
    <>
      <SliderRow
        title={t("brightness")}
        shown={format.number(brightness)}
        value={brightness ?? BRIGHTEST}
        min={0}
        max={BRIGHTEST}
        step={1}
        onChange={setBrightness}
        testID={devicesIds.brightness}
      />
      <Text variant="caption">{t("glassesHint")}</Text>
      {GLASSES_VALUES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`value.${name}`)}
          value={chosen.includes(name)}
          disabled={!chosen.includes(name) && chosen.length >= MOST_GLASSES_ROWS}
          onChange={(on) => choose(on ? [...chosen, name] : chosen.filter((each) => each !== name))}
          testID={devicesIds.glassesValue(name)}
        />
      ))}
    </>
  );
}
