import { creditsOf, MAP_FEEDBACK_URL, type MapStyle } from "@packages/domain/map/styles";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { Text } from "../common/Text";

/** On a map that takes no touches these are no links, so that a glove cannot leave the cockpit. */
export function Credits({ style, linked }: { style: MapStyle; linked: boolean }) {
  const { t } = useTranslation("maps");
  const credits = [
    ...creditsOf(style),
    ...(linked ? [{ label: t("improve"), url: MAP_FEEDBACK_URL }] : []),
  ];
  return (
    <View
      pointerEvents={linked ? "auto" : "none"}
      className="absolute bottom-0 left-0 max-w-full flex-row flex-wrap gap-x-2 rounded-tr-md bg-surface px-2 opacity-80"
    >
      {credits.map(({ label, url }) => (
        <Text
          key={url}
          role="link"
          allowFontScaling={false}
          className="text-[10px] leading-4"
          onPress={() => Linking.openURL(url)}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}
