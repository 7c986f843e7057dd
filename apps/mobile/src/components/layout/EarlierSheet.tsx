import FileDown from "lucide-react-native/icons/file-down";
import History from "lucide-react-native/icons/history";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { layoutReplaced } from "@/store/layout/layoutSlice";
import { layoutIds } from "@/testIds/layout";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { EarlierPreview } from "./EarlierPreview";
import { PageRow } from "./PageRow";
import { type EarlierLayout, useEarlierLayouts } from "./useEarlierLayouts";
import { useLayoutFile } from "./useLayoutFile";

export function EarlierSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["layout", "common"]);
  const dispatch = useDispatch();
  const entries = useEarlierLayouts();
  const { fault, importFile, exportFile } = useLayoutFile(onClose);
  const [previewed, setPreviewed] = useState<EarlierLayout | null>(null);

  function restore({ layout }: EarlierLayout) {
    dispatch(layoutReplaced(layout));
    onClose();
  }

  if (previewed) {
    return (
      <EarlierPreview
        entry={previewed}
        onRestore={() => restore(previewed)}
        onBack={() => setPreviewed(null)}
        onDone={onClose}
      />
    );
  }

  const footer = (
    <View className="flex-1 gap-3 pt-2">
      {fault && (
        <Banner tone="danger" title={t("fault.title")} text={fault} testID={layoutIds.fileFault} />
      )}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon={FileDown}
          label={t("common:import")}
          onPress={importFile}
          className="flex-1"
          testID={layoutIds.import}
        />
        <Button
          variant="secondary"
          icon={Share}
          label={t("common:export")}
          onPress={exportFile}
          className="flex-1"
          testID={layoutIds.export}
        />
      </View>
    </View>
  );

  return (
    <Sheet title={t("earlier.title")} onClose={onClose} footer={footer}>
      {entries.map((entry) => (
        <PageRow
          key={entry.id}
          page={entry.layout.pages[entry.changedPage] ?? { tiles: [] }}
          title={entry.title}
          detail={entry.detail}
          marked={entry.inUse}
          aria-selected={entry.inUse}
          onPress={() => setPreviewed(entry)}
          testID={layoutIds.earlierRow}
        >
          <IconButton
            large
            icon={History}
            label={t("restore")}
            onPress={() => restore(entry)}
            testID={layoutIds.restoreRow}
          />
        </PageRow>
      ))}
      <Text variant="caption">{t("earlier.hint")}</Text>
    </Sheet>
  );
}
