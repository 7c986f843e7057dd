import { creditsOf, MAP_FEEDBACK_URL, type MapStyle } from "@packages/domain/map/styles";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";

import { mapsIds } from "@/testIds/maps";
import { Text } from "../common/Text";

const LOGO = { width: 88, height: 23, marginLeft: 4 };
const SMALL = "text-[10px] leading-4";

type Props = {
  /** Null for the plain background. */
  style: MapStyle | null;
  data: string;
  /** False on a map that takes no touches, so that a glove cannot leave the cockpit. */
  linked: boolean;
};

export function Credits({ style, data, linked }: Props) {
  const { t } = useTranslation("maps");
  if (!style && !data) return null;
  const feedback = linked ? [{ label: t("improve"), url: MAP_FEEDBACK_URL }] : [];
  const links = style ? [...creditsOf(style), ...feedback] : [];
  return (
    <View
      testID={mapsIds.credits}
      pointerEvents={linked ? "box-none" : "none"}
      className="absolute bottom-0 left-0 max-w-full items-start"
    >
      {style && (
        <View pointerEvents="none">
          <Image
            source={require("mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg")}
            accessibilityLabel="Mapbox"
            style={LOGO}
          />
        </View>
      )}
      <View className="max-w-full flex-row flex-wrap gap-x-2 rounded-tr-md bg-surface px-2 opacity-80">
        {links.map(({ label, url }) => (
          <Text
            key={url}
            role="link"
            allowFontScaling={false}
            className={SMALL}
            onPress={() => Linking.openURL(url)}
          >
            {label}
          </Text>
        ))}
        {data ? (
          <Text allowFontScaling={false} className={SMALL}>
            {data}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
