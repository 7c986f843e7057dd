import type { Page } from "@packages/domain/layout/layout";
import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { View } from "react-native";
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from "react-native-reanimated-carousel";

import { cockpitIds } from "@/testIds/cockpit";
import { TILE_GAP } from "./geometry";
import { Measured } from "./Measured";
import { TileGrid } from "./TileGrid";
import type { Box } from "./tile/useTile";

const SNAP = { type: "timing", duration: 160 } as const;
/** A press with a glove slides a little. */
const SWIPE_FROM_DP = 20;

function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_FROM_DP, SWIPE_FROM_DP]);
}

type Props = { pages: Page[]; index: number; onTurn: (index: number) => void };

function SizedPager({ pages, index, onTurn, width, height }: Props & Box) {
  const carousel = useRef<CarouselRef>(null);
  const focused = useIsFocused();
  const turnPage = useCallback(
    () => onTurn((index + 1) % pages.length),
    [onTurn, index, pages.length],
  );

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) {
      carousel.current?.scrollTo({ index, animated: false });
    }
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      testID={cockpitIds.pages}
      style={{ width, height }}
      itemSize={width}
      data={pages}
      defaultIndex={index}
      loop={false}
      animation={SNAP}
      onConfigurePanGesture={configureSwipe}
      // It also reports the moves made above, and those are no news.
      onSnapToItem={(to) => focused && to === carousel.current?.getCurrentIndex() && onTurn(to)}
      renderItem={({ item, index: at }) => (
        <View style={{ paddingHorizontal: TILE_GAP }}>
          {Math.abs(at - index) <= 1 && (
            <TileGrid
              page={item}
              index={at}
              turnPage={turnPage}
              width={width - 2 * TILE_GAP}
              height={height}
              shown={at === index && focused ? "live" : "resting"}
            />
          )}
        </View>
      )}
    />
  );
}

/** Pages that are swiped. Only the one in view has working tiles. */
export function Pager(props: Props) {
  return (
    <Measured>
      {(box) => <SizedPager key={`${box.width},${props.pages.length}`} {...props} {...box} />}
    </Measured>
  );
}
