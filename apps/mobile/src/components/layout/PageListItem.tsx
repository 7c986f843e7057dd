import { withoutPage } from "@packages/domain/layout/arrange";
import { builtInOf, builtInPage } from "@packages/domain/layout/builtIns";
import { samePage } from "@packages/domain/layout/compare";
import type { Page } from "@packages/domain/layout/layout";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { useDispatch } from "react-redux";

import { layoutEdited, pageReplaced } from "@/store/layout/layoutSlice";
import { layoutIds } from "@/testIds/layout";
import { useColors } from "@/theme/theme";
import { useNames } from "../cockpit/useNames";
import { IconButton } from "../common/IconButton";
import { PageRow } from "./PageRow";
import { useEditedPage } from "./useEditedPage";

const MOVES = ["up", "down"] as const;

type Props = { page: Page; index: number; onOpen: () => void; onMove: (to: number) => void };

export function PageListItem({ page, index, onOpen, onMove }: Props) {
  const { t } = useTranslation("layout");
  const dispatch = useDispatch();
  const colors = useColors();
  const startDrag = useReorderableDrag();
  const { pageName } = useNames();
  const { layout, index: shownIndex } = useEditedPage();
  const id = builtInOf(page);
  const original = id && builtInPage(id);

  return (
    <View className="px-4 py-1">
      <PageRow
        page={page}
        title={pageName(page)}
        marked={index === shownIndex}
        onPress={onOpen}
        onLongPress={startDrag}
        accessibilityActions={MOVES.map((name) => ({ name, label: t(`nudge.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "up" ? index - 1 : index + 1)
        }
        testID={layoutIds.pageRow}
      >
        {original && !samePage(page, original) && (
          <IconButton
            icon={RotateCcw}
            label={t("resetPage")}
            onPress={() => dispatch(pageReplaced({ index, page: original }))}
            testID={layoutIds.resetPage}
          />
        )}
        <IconButton
          icon={Trash}
          label={t("removePage")}
          disabled={layout.pages.length === 1}
          onPress={() => dispatch(layoutEdited(withoutPage(layout, index)))}
          testID={layoutIds.removePage}
        />
        <Pressable
          aria-hidden
          focusable={false}
          onPressIn={startDrag}
          testID={layoutIds.pageHandle}
          className="h-16 w-12 items-center justify-center"
        >
          <GripVertical size={22} color={colors.muted} />
        </Pressable>
      </PageRow>
    </View>
  );
}
