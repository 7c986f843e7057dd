import { airtimeMs } from "@packages/domain/course/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFormat } from "@/hooks/useFormat";
import { useInstrument } from "@/instruments/useInstrument";
import { questions } from "@/store/tasks/courseAlerts";
import { sessionIds } from "@/testIds/tasks";
import { CockpitStatusBar } from "../cockpit/CockpitStatusBar";
import { Measured } from "../cockpit/Measured";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileValue } from "../cockpit/tile/TileValue";
import { TileContext } from "../cockpit/tile/useTile";
import { EndTile } from "../cockpit/tiles/ButtonTiles";
import { OpenQuestion } from "./OpenQuestion";

function Cell(props: { className: string; testID?: string; children: ReactNode }) {
  return (
    <View className={props.className} testID={props.testID}>
      <Measured>{(box) => <TileContext value={box}>{props.children}</TileContext>}</Measured>
    </View>
  );
}

export function SessionPage() {
  const { t } = useTranslation("session");
  const format = useFormat();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { touches, paused, asking, airtime } = useInstrument(({ tracker }) => ({
    touches: format.number(tracker.course.session?.touches ?? null),
    paused: tracker.course.session?.paused ?? false,
    asking: Boolean(tracker.course.session?.promptedT),
    airtime: format.duration(airtimeMs(tracker), true),
  }));

  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
    >
      <CockpitStatusBar />
      <View className="flex-1 gap-1.5 p-1.5">
        {asking && <OpenQuestion question={questions.prompt(paused)} />}
        <View className="flex-1 gap-1.5 landscape:flex-row">
          <Cell className="flex-[3]">
            <TileFrame label={t(paused ? "paused" : "touches")} tone={paused ? "warning" : "plain"}>
              <TileValue value={touches} testID={sessionIds.touches} />
            </TileFrame>
          </Cell>
          <View className="flex-[2] gap-1.5">
            <Cell className="flex-1">
              <TileFrame label={t("airtime")}>
                <TileValue value={airtime} testID={sessionIds.airtime} />
              </TileFrame>
            </Cell>
            <Cell className="h-20" testID={sessionIds.end}>
              <EndTile />
            </Cell>
          </View>
        </View>
      </View>
    </View>
  );
}
