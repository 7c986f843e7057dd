import { MAX_NAME_LENGTH } from "@packages/domain/layout/history";
import { MAX_PAGES } from "@packages/domain/layout/layout";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useDispatch } from "react-redux";

import { layoutRenamed, pageReplaced } from "@/store/layout/layoutSlice";
import { layoutIds } from "@/testIds/layout";
import { cn } from "@/theme/cn";
import { PagePicture } from "../cockpit/PagePicture";
import { useNames } from "../cockpit/useNames";
import { Button } from "../common/Button";
import { Input } from "../common/Input";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { Thumbnail } from "./Thumbnail";
import type { EarlierLayout } from "./useEarlierLayouts";
import { useEditedPage } from "./useEditedPage";

type Props = {
  entry: EarlierLayout;
  onRestore: () => void;
  onBack: () => void;
  onDone: () => void;
};

export function EarlierPreview({ entry, onRestore, onBack, onDone }: Props) {
  const { t } = useTranslation(["layout", "common"]);
  const dispatch = useDispatch();
  const { pageName } = useNames();
  const edited = useEditedPage();
  const [shownIndex, setShownIndex] = useState(entry.changedPage);
  const { id, layout } = entry;
  const page = layout.pages[shownIndex] ?? { tiles: [] };
  const pageCount = edited.layout.pages.length;

  function restorePageAs(index: number) {
    dispatch(pageReplaced({ index, page }));
    onDone();
  }

  const footer = (
    <>
      <Button variant="secondary" label={t("common:back")} onPress={onBack} className="flex-1" />
      <Button
        label={t("earlier.restoreAll")}
        onPress={onRestore}
        className="flex-[2]"
        testID={layoutIds.restoreWhole}
      />
    </>
  );

  return (
    <Sheet title={entry.title} onClose={onBack} footer={footer}>
      <Text variant="caption">{entry.detail}</Text>
      <View className="flex-row gap-3">
        <PagePicture page={page} width={180} />
        <View className="flex-1 gap-2">
          <View role="radiogroup" className="grow flex-row flex-wrap content-start gap-1">
            {[...layout.pages.entries()].map(([index, choice]) => (
              <Pressable
                key={index}
                role="radio"
                aria-label={pageName(choice)}
                aria-checked={index === shownIndex}
                onPress={() => setShownIndex(index)}
                className={cn(
                  "rounded-lg border-2 p-1 active:opacity-60",
                  index === shownIndex ? "border-accentInk" : "border-transparent",
                )}
              >
                <Thumbnail page={choice} />
              </Pressable>
            ))}
          </View>
          <Button
            variant="secondary"
            label={t("earlier.replacePage", { page: edited.index + 1 })}
            onPress={() => restorePageAs(edited.index)}
            className="px-2"
            testID={layoutIds.restorePage}
          />
          <Button
            variant="secondary"
            label={t("addPage")}
            disabled={pageCount >= MAX_PAGES}
            onPress={() => restorePageAs(pageCount)}
            className="px-2"
            testID={layoutIds.addPage}
          />
        </View>
      </View>
      {id !== null && (
        <Input
          label={t("earlier.name")}
          hint={t("earlier.nameHint")}
          defaultValue={entry.name ?? ""}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={(name) => dispatch(layoutRenamed({ id, name }))}
          testID={layoutIds.name}
        />
      )}
    </Sheet>
  );
}
