import { useTranslation } from "react-i18next";

import { taskIds } from "@/testIds/tasks";
import { Button } from "../common/Button";

export function CancelAndSave({ onCancel, onSave }: { onCancel: () => void; onSave: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Button variant="secondary" label={t("cancel")} className="flex-1" onPress={onCancel} />
      <Button label={t("save")} className="flex-1" testID={taskIds.save} onPress={onSave} />
    </>
  );
}
