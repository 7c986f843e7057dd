import Plus from "lucide-react-native/icons/plus";
import Redo from "lucide-react-native/icons/redo-2";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, Text, useWindowDimensions, View } from "react-native";

import { layoutIds } from "@/testIds/layout";
import { cn } from "@/theme/cn";
import { widthEms } from "../cockpit/tile/fitText";
import { IconButton } from "../common/IconButton";
import { useEditor } from "./useEditor";

/** What the icons, gaps and paddings take of a small phone's width. */
const FIXED_WIDTH = 196;

type WordProps = {
  label: string;
  fontSize: number;
  onPress: () => void;
  primary?: boolean;
  disabled?: boolean;
  testID: string;
};

/** A button whose word shrinks where a long translation would wrap. */
function WordButton({ label, fontSize, onPress, primary, disabled, testID }: WordProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      className={cn(
        "h-[44px] min-w-[56px] shrink items-center justify-center rounded-xl border px-1.5 active:opacity-60",
        primary ? "border-ink bg-ink" : "border-edge bg-surface",
        disabled && "opacity-40",
      )}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        className={cn("font-semibold", primary ? "text-onInk" : "text-ink")}
        style={{ fontSize, paddingHorizontal: fontSize < 15 ? 0 : 3 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function EditorToolbar({ onAdd, children }: { onAdd: () => void; children: ReactNode }) {
  const { t } = useTranslation(["common", "layout"]);
  const editor = useEditor();
  const [cancel, restore, save] = [t("cancel"), t("layout:restore"), t("save")];
  const room = useWindowDimensions().width - FIXED_WIDTH;
  const fontSize = Math.max(10, Math.min(15, room / (widthEms(cancel + restore + save) * 0.92)));
  const icon = "h-[44px] w-[44px]";

  return (
    <View className="flex-row items-center px-[5px]">
      <WordButton
        label={editor.unsaved ? cancel : t("close")}
        fontSize={fontSize}
        onPress={editor.cancel}
        testID={layoutIds.cancel}
      />
      <View className="grow flex-row items-center justify-center">
        <IconButton
          icon={Undo}
          label={t("undo")}
          disabled={!editor.canUndo}
          onPress={editor.undo}
          className={icon}
          testID={layoutIds.undo}
        />
        <IconButton
          icon={Redo}
          label={t("layout:redo")}
          disabled={!editor.canRedo}
          onPress={editor.redo}
          className={icon}
          testID={layoutIds.redo}
        />
        <IconButton
          icon={Plus}
          label={t("layout:addTile")}
          onPress={onAdd}
          className={icon}
          testID={layoutIds.add}
        />
        {children}
      </View>
      <WordButton
        label={restore}
        fontSize={fontSize}
        disabled={!editor.canRestore}
        onPress={editor.restore}
        testID={layoutIds.restore}
      />
      <View className="w-[5px]" />
      <WordButton
        primary
        label={save}
        fontSize={fontSize}
        onPress={editor.save}
        testID={layoutIds.save}
      />
    </View>
  );
}
