import { withPageMoved } from "@packages/domain/layout/arrange";
import { type Page as LayoutPage, MAX_PAGES } from "@packages/domain/layout/layout";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ReorderableList from "react-native-reorderable-list";
import { useDispatch } from "react-redux";

import { layoutEdited, pageShown } from "@/store/layout/layoutSlice";
import { layoutIds } from "@/testIds/layout";
import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { PageListItem } from "./PageListItem";
import { ScreenSheet } from "./ScreenSheet";
import { useEditedPage } from "./useEditedPage";

/** Adds, removes, resets and reorders pages. They are saved with the rest, in the editor. */
export function PageListPage() {
  const { t } = useTranslation("layout");
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { layout } = useEditedPage();
  const { pages } = layout;
  const [adding, setAdding] = useState(false);

  function open(index: number) {
    dispatch(pageShown(index));
    navigation.navigate("LayoutEditor", undefined, { pop: true });
  }

  function move(from: number, to: number) {
    if (from === to || !pages[to]) return;
    dispatch(layoutEdited(withPageMoved(layout, from, to)));
    dispatch(pageShown(to));
  }

  function add(page: LayoutPage) {
    setAdding(false);
    dispatch(layoutEdited({ pages: [...pages, page] }));
    open(pages.length);
  }

  return (
    <Page
      title={t("pages")}
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={t("addPage")}
          disabled={pages.length >= MAX_PAGES}
          onPress={() => setAdding(true)}
          className="flex-1"
          testID={layoutIds.addPage}
        />
      }
    >
      <ReorderableList
        data={pages}
        keyExtractor={(page, index) => `${index},${page.builtIn}`}
        contentContainerStyle={{ width: "100%", maxWidth: 672, alignSelf: "center" }}
        onReorder={({ from, to }) => move(from, to)}
        renderItem={({ item, index }) => (
          <PageListItem
            page={item}
            index={index}
            onOpen={() => open(index)}
            onMove={(to) => move(index, to)}
          />
        )}
      />
      {adding && <ScreenSheet title={t("addPage")} onPick={add} onClose={() => setAdding(false)} />}
    </Page>
  );
}
