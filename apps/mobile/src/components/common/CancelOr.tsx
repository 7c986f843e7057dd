import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "./Button";

type Props = Omit<ButtonProps, "label"> & { onCancel: () => void; label?: string };

/** A form's footer: Cancel on the left, and on the right its action, which is Save unless labelled. */
export function CancelOr({ onCancel, label, ...action }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Button variant="secondary" className="flex-1" label={t("cancel")} onPress={onCancel} />
      <Button className="flex-1" label={label ?? t("save")} {...action} />
    </>
  );
}
