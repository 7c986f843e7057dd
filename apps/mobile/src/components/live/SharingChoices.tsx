import { VISIBILITIES } from "@packages/domain/live/visibility";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { UploadChoice } from "@/repositories/uploadRepository";
import { uploadIds as ids } from "@/testIds/live";
import { Segmented } from "../common/Segmented";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";

type Props = { choice: UploadChoice; canRank: boolean; onChange: (choice: UploadChoice) => void };

export function SharingChoices({ choice: { privacy, guide }, canRank, onChange }: Props) {
  const { t } = useTranslation("live");
  return (
    <View className="gap-2">
      <Segmented
        choices={VISIBILITIES}
        value={privacy}
        labelOf={(each) => t(`mode.${each}`)}
        onChange={(chosen) => onChange({ privacy: chosen, guide: guide && chosen === "public" })}
        testID={ids.privacy}
      />
      <Text variant="caption" className="px-1">
        {t(`upload.privacyHint.${privacy}`)}
      </Text>
      {canRank && (
        <SwitchRow
          title={t("upload.guide")}
          detail={t("upload.guideHint")}
          value={guide}
          disabled={privacy === "private"}
          onChange={(chosen) => onChange({ privacy, guide: chosen })}
          testID={ids.guide}
        />
      )}
    </View>
  );
}
