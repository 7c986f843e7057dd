import type { Spot } from "@packages/domain/device/blips";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInstrument } from "@/instruments/useInstrument";
import { layoutIds } from "@/testIds/layout";
import { IconButton } from "../../common/IconButton";
import { SwitchRow } from "../../common/SwitchRow";
import { Text } from "../../common/Text";
import { usePage } from "../controls";
import { OwnMarker } from "../marker/OwnMarker";
import type { TileOptionsProps } from "../tile/definition";
import { useTile } from "../tile/useTile";
import { useZoom } from "../useZoom";

const OPTIONS = ["trackUp", "wide"] as const;
const WIDE_STEPS = 2;
/** With their margins. */
const BUTTONS = { width: 64, height: 126 };
const BUTTONS_FROM = { width: 240, height: 130 };

export function PlanViewOptions({ options, onChange }: TileOptionsProps) {
  const { t } = useTranslation("cockpit");
  return OPTIONS.map((name) => (
    <SwitchRow
      key={name}
      title={t(name)}
      value={options[name] === true}
      onChange={(on) => onChange({ ...options, [name]: on })}
      testID={layoutIds.option(name)}
    />
  ));
}

/** How a map or radar tile is turned and zoomed. */
export function usePlanView(): { trackUp: boolean; zoomSteps: number } {
  const { options } = useTile();
  const { steps } = useZoom();
  return {
    trackUp: options?.trackUp === true,
    zoomSteps: steps - (options?.wide ? WIDE_STEPS : 0),
  };
}

/** The top left corner of the zoom buttons, from the tile's middle. Null if it has none. */
export function useZoomCorner(): Spot | null {
  const { width, height } = useTile();
  const { page } = usePage();
  const roomy = width >= BUTTONS_FROM.width && height >= BUTTONS_FROM.height;
  const zoomPlaced = ["zoomIn", "zoomOut"].every((zoom) =>
    page.tiles.some(({ type }) => type === zoom),
  );
  if (!roomy || zoomPlaced) return null;
  return { x: width / 2 - BUTTONS.width, y: height / 2 - BUTTONS.height };
}

const ZoomButtons = memo(function ZoomButtons() {
  const { t } = useTranslation("cockpit");
  const { zoomBy } = useZoom();
  const card = "border border-line bg-surface";
  return (
    <View className="absolute right-2 bottom-2 gap-1.5">
      <IconButton
        large
        icon={Plus}
        label={t("tile.zoomIn.name")}
        onPress={() => zoomBy(1)}
        className={card}
      />
      <IconButton
        large
        icon={Minus}
        label={t("tile.zoomOut.name")}
        onPress={() => zoomBy(-1)}
        className={card}
      />
    </View>
  );
});

/** What the map and the radar share: the card, the pilot at its middle, and zoom. */
export function PlanView({ children }: { children: ReactNode }) {
  const { t } = useTranslation("cockpit");
  const { width, height, options } = useTile();
  const located = useInstrument(({ tracker }) => tracker.fix !== null);
  const withButtons = useZoomCorner() !== null;

  return (
    <View className="overflow-hidden rounded-xl bg-mapGround" style={{ width, height }}>
      {children}
      {located ? (
        <OwnMarker trackUp={options?.trackUp === true} />
      ) : (
        <View className="absolute inset-0 items-center justify-center p-1">
          <Text variant="strong" className="text-center text-muted">
            {t("noFix")}
          </Text>
        </View>
      )}
      {located && withButtons && <ZoomButtons />}
    </View>
  );
}
