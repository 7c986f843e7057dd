import Trash from "lucide-react-native/icons/trash-2";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "./Button";

const CONFIRM_WITHIN_MS = 5000;

type Props = Pick<ButtonProps, "className" | "testID" | "disabled" | "busy" | "large"> & {
  label?: string;
  onDelete: () => void;
};

/** Deletes on a second press in the same place. */
export function DeleteButton({ label, onDelete, ...props }: Props) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);

  useEffect(() => {
    if (!confirming) return;
    const timer = setTimeout(() => setConfirming(false), CONFIRM_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [confirming]);

  return (
    <Button
      {...props}
      icon={Trash}
      variant={confirming ? "dangerSolid" : "danger"}
      label={confirming ? t("pressAgain") : (label ?? t("delete"))}
      onPress={() => {
        setConfirming(!confirming);
        if (confirming) onDelete();
      }}
    />
  );
}
