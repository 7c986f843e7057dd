import { polarSchema } from "@packages/domain/course/courseInput";
import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { useAppSelector } from "@/store/hooks";
import { polarPreference, selectPolar } from "@/store/tasks/taskPreferences";
import { taskIds } from "@/testIds/tasks";
import { Button } from "../common/Button";
import { CancelOr } from "../common/CancelOr";
import { Field, validateWith } from "../common/Field";
import { Page } from "../common/Page";
import { Text } from "../common/Text";

export function PolarPage() {
  const { t } = useTranslation("tasks");
  const navigation = useNavigation();
  const format = useFormat();
  const { glideRatio, speedMs } = useAppSelector(selectPolar);
  const [own, setOwn] = usePreference(polarPreference);
  const typedPolar = (typed: Record<"glideRatio" | "speedMs", string>) => ({
    glideRatio: format.parse(typed.glideRatio),
    speedMs: format.parse(typed.speedMs, format.units.speed),
  });
  const form = useFormik({
    enableReinitialize: true,
    initialValues: {
      glideRatio: format.number(glideRatio, 1),
      speedMs: format.speed(speedMs).value,
    },
    validate: (typed) => validateWith(polarSchema)(typedPolar(typed)),
    onSubmit(typed) {
      setOwn(polarSchema.parse(typedPolar(typed)));
      navigation.goBack();
    },
  });
  const field = (name: string) => ({ form, name, testID: taskIds.field(name) });

  return (
    <Page
      title={t("polar.title")}
      footer={
        <CancelOr testID={taskIds.save} onCancel={navigation.goBack} onPress={form.submitForm} />
      }
    >
      <Text className="px-1 text-muted">{t("polar.hint")}</Text>
      <Field {...field("glideRatio")} inputMode="decimal" label={t("polar.glideRatio")} />
      <Field
        {...field("speedMs")}
        inputMode="decimal"
        label={t("polar.speed", { unit: format.unitLabel(format.units.speed) })}
      />
      {own && <Button variant="quiet" label={t("polar.usual")} onPress={() => setOwn(null)} />}
    </Page>
  );
}
