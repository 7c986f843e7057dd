import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { keepTrackAnswered } from "@/store/recording/recordingSlice";
import { flyIds } from "@/testIds/fly";
import { Button } from "../common/Button";
import { DeleteButton } from "../common/DeleteButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

export function KeepTrackSheet() {
  const { t } = useTranslation("fly");
  const dispatch = useDispatch();
  return (
    <Sheet
      title={t("keep.title")}
      onClose={() => dispatch(keepTrackAnswered("cancel"))}
      footer={
        <>
          <DeleteButton
            large
            className="flex-1"
            label={t("keep.discard")}
            testID={flyIds.discardTrack}
            onDelete={() => dispatch(keepTrackAnswered("discard"))}
          />
          <Button
            large
            className="flex-1"
            label={t("keep.keep")}
            testID={flyIds.keepTrack}
            onPress={() => dispatch(keepTrackAnswered("keep"))}
          />
        </>
      }
    >
      <Text className="px-1">{t("keep.text")}</Text>
    </Sheet>
  );
}
