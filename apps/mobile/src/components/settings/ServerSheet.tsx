import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { usePreference } from "@/hooks/usePreference";
import { BUILT_IN_SERVER } from "@/platform/builtInServer";
import { serverPreference } from "@/store/preferences/appPreferences";
import { settingsIds } from "@/testIds/settings";
import { CancelOr } from "../common/CancelOr";
import { Field, validateWith } from "../common/Field";
import { Sheet } from "../common/Sheet";

/** Pilots type a bare host name, often with a space or a slash after it. */
function tidied(typed: string): string | null {
  const address = typed.trim().replace(/\/+$/, "");
  if (!address) return null;
  return address.includes("://") ? address : `https://${address}`;
}

const formSchema = z.object({
  address: z
    .string()
    .transform(tidied)
    .pipe(
      z
        .url({ protocol: /^https?$/, hostname: /^[\w.:[\]-]+$/ })
        .max(200)
        .nullable(),
    ),
});

export function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["settings", "common"]);
  const [server, setServer] = usePreference(serverPreference);
  const form = useFormik({
    initialValues: { address: server ?? "" },
    validate: validateWith(formSchema, { address: t("serverInvalid") }),
    onSubmit({ address }) {
      setServer(tidied(address));
      onClose();
    },
  });

  return (
    <Sheet
      title={t("server")}
      footer={
        <CancelOr onCancel={onClose} onPress={form.submitForm} testID={settingsIds.serverSave} />
      }
    >
      <Field
        form={form}
        name="address"
        label={t("serverAddress")}
        hint={t("serverHint")}
        placeholder={BUILT_IN_SERVER}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        testID={settingsIds.serverAddress}
      />
    </Sheet>
  );
}
