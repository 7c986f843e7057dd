import type { Page } from "@packages/domain/layout/layout";
import { View } from "react-native";

import { exampleSource } from "@/instruments/exampleSource";
import { InstrumentSourceContext } from "@/instruments/source";
import { TILE_GAP } from "./geometry";
import { TileGrid } from "./TileGrid";
import { useNames } from "./useNames";

const PHONE = { width: 360, height: 650 };

/** A page as an upright phone shows it in an example flight, scaled to `width`. */
export function PagePicture({ page, width }: { page: Page; width: number }) {
  const { pageName } = useNames();
  const scale = width / PHONE.width;
  return (
    <View
      accessible
      role="img"
      aria-label={pageName(page)}
      pointerEvents="none"
      className="overflow-hidden rounded-2xl bg-raised"
      style={{ width, height: PHONE.height * scale }}
    >
      <View
        style={{ ...PHONE, padding: TILE_GAP, transformOrigin: "top left", transform: [{ scale }] }}
      >
        <InstrumentSourceContext value={exampleSource(page)}>
          <TileGrid
            page={page}
            width={PHONE.width - 2 * TILE_GAP}
            height={PHONE.height - 2 * TILE_GAP}
            shown="picture"
          />
        </InstrumentSourceContext>
      </View>
    </View>
  );
}
