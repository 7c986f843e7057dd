import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { exampleSource } from "@/instruments/exampleSource";
import { InstrumentSourceContext } from "@/instruments/source";
import { useAppSelector } from "@/store/hooks";
import { layoutIds } from "@/testIds/layout";
import { CockpitFrame } from "../cockpit/CockpitFrame";
import { TILE_GAP } from "../cockpit/geometry";
import { Measured } from "../cockpit/Measured";
import { EarlierSheet } from "./EarlierSheet";
import { EditableGrid } from "./EditableGrid";
import { EditorPageBar } from "./EditorPageBar";
import { EditorToolbar } from "./EditorToolbar";
import { GallerySheet } from "./GallerySheet";
import { TileOptionsSheet } from "./TileOptionsSheet";
import { useTileEditing } from "./useTileEditing";

/** In flight the tiles stay live. On the ground they show an example flight. */
export function LayoutEditorPage() {
  const editing = useTileEditing();
  const focused = useIsFocused();
  const storage = useAppSelector((state) => state.layout.storage);
  const recording = useAppSelector((state) => state.recording.flight !== null);
  const [sheet, setSheet] = useState<"gallery" | "options" | "earlier" | null>(null);
  const close = () => setSheet(null);
  if (storage === "loading") return null;

  return (
    <CockpitFrame
      testID={layoutIds.editor}
      busy={storage === "storing"}
      topBar={(pageBar) => (
        <EditorToolbar onAdd={() => setSheet("gallery")}>{pageBar}</EditorToolbar>
      )}
      pageBar={
        <EditorPageBar
          editing={editing}
          onOptions={() => setSheet("options")}
          onEarlier={() => setSheet("earlier")}
        />
      }
    >
      <InstrumentSourceContext value={recording ? null : exampleSource(editing.page)}>
        <View className="flex-1" style={{ marginHorizontal: TILE_GAP }}>
          <Measured>{(grid) => focused && <EditableGrid editing={editing} grid={grid} />}</Measured>
        </View>
      </InstrumentSourceContext>
      {sheet === "gallery" && <GallerySheet onPick={editing.add} onClose={close} />}
      {sheet === "options" && <TileOptionsSheet editing={editing} onClose={close} />}
      {sheet === "earlier" && <EarlierSheet onClose={close} />}
    </CockpitFrame>
  );
}
