import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { accountIds as ids } from "@/testIds/live";
import { Button } from "../common/Button";
import { Field } from "../common/Field";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { FaultBanner } from "./FaultBanner";
import { SIGN_IN_MODES, useSignInForm } from "./useSignInForm";

export function SignInForm({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation("account");
  const { form, mode, setMode, passwordHint, busy, fault } = useSignInForm(onDone);
  const isNew = mode === "register";

  return (
    <View className="gap-4">
      <Segmented
        choices={SIGN_IN_MODES}
        value={mode}
        labelOf={(choice) => t(`mode.${choice}`)}
        onChange={setMode}
        testID={ids.mode}
      />
      {isNew && (
        <Field
          form={form}
          name="displayName"
          label={t("displayName")}
          autoComplete="name"
          testID={ids.displayName}
        />
      )}
      <Field
        form={form}
        name="email"
        label={t("email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        testID={ids.email}
      />
      <Field
        form={form}
        name="password"
        label={t("password")}
        hint={isNew ? passwordHint : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? "new-password" : "current-password"}
        onSubmitEditing={form.submitForm}
        testID={ids.password}
      />
      <FaultBanner fault={fault} />
      <Button label={t(`mode.${mode}`)} busy={busy} onPress={form.submitForm} testID={ids.submit} />
      {!isNew && (
        <Text variant="caption" className="px-1">
          {t("forgotten")}
        </Text>
      )}
    </View>
  );
}
