import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import History from "lucide-react-native/icons/history";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDispatch } from "react-redux";

import { pageShown } from "@/store/layout/layoutSlice";
import { layoutIds } from "@/testIds/layout";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { useEditedPage } from "./useEditedPage";
import type { TileEditing } from "./useTileEditing";

const ICON = "h-[44px] w-[44px]";

type Props = { editing: TileEditing; onOptions: () => void; onEarlier: () => void };

/** Turns the page, since a swipe here would move a tile, and acts on the selected tile. */
export function EditorPageBar({ editing, onOptions, onEarlier }: Props) {
  const { t } = useTranslation(["layout", "cockpit"]);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { layout, index } = useEditedPage();
  const total = layout.pages.length;
  const { selected } = editing;

  return (
    <View className="grow flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={t("previousPage")}
        disabled={index === 0}
        onPress={() => dispatch(pageShown(index - 1))}
        className={ICON}
        testID={layoutIds.previousPage}
      />
      <Pressable
        role="button"
        onPress={() => navigation.navigate("LayoutPageList")}
        testID={layoutIds.pages}
        className="h-[44px] shrink justify-center active:opacity-60"
      >
        <Text
          tabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="font-semibold text-accentInk text-sm"
        >
          {t("pagesAt", { page: index + 1, total })}
        </Text>
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label={t("cockpit:tile.nextPage.name")}
        disabled={index === total - 1}
        onPress={() => dispatch(pageShown(index + 1))}
        className={ICON}
        testID={layoutIds.nextPage}
      />
      <View className="grow" />
      <IconButton
        icon={SlidersHorizontal}
        label={t("tileOptions")}
        disabled={selected === null}
        onPress={onOptions}
        className={ICON}
        testID={layoutIds.options}
      />
      <IconButton
        icon={Trash}
        label={t("removeTile")}
        disabled={selected === null}
        onPress={() => selected !== null && editing.remove(selected)}
        className={ICON}
        testID={layoutIds.remove}
      />
      <IconButton
        icon={History}
        label={t("earlier.title")}
        onPress={onEarlier}
        className={ICON}
        testID={layoutIds.earlier}
      />
    </View>
  );
}
