import { THUMBNAIL_SIZE } from "@packages/domain/logbook/thumbnail";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/theme/theme";

const MARGIN = 14;
const VIEW_BOX = [-MARGIN, -MARGIN, THUMBNAIL_SIZE + 2 * MARGIN, THUMBNAIL_SIZE + 2 * MARGIN];

export function TrackThumbnail({ path }: { path: string | undefined }) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-16 w-16 rounded-xl bg-raised">
      {path ? (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX.join(" ")}>
          <Path
            d={path}
            fill="none"
            stroke={colors.accentInk}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : null}
    </View>
  );
}
