import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { airspaceIds } from "@/testIds/maps";
import { CancelOr } from "../common/CancelOr";
import { Input } from "../common/Input";
import { Sheet } from "../common/Sheet";

type Props = {
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
  refusal: ReactNode;
};

export function PasteSheet({ onSave, onClose, refusal }: Props) {
  const { t } = useTranslation(["airspace", "common"]);
  const [text, setText] = useState("");
  const [refused, setRefused] = useState(false);
  const save = async () => ((await onSave(text)) ? onClose() : setRefused(true));
  return (
    <Sheet
      title={t("paste")}
      footer={
        <CancelOr
          onCancel={onClose}
          label={t("common:import")}
          disabled={!text.trim()}
          testID={airspaceIds.pasteSave}
          onPress={save}
        />
      }
    >
      {refused && refusal}
      <Input
        multiline
        numberOfLines={6}
        autoCorrect={false}
        label={t("kind.notices")}
        value={text}
        onChangeText={setText}
        testID={airspaceIds.pasteText}
      />
    </Sheet>
  );
}
