import type { Qnh } from "@packages/domain/tracker/qnh";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Field } from "@/components/common/Field";
import { IconButton } from "@/components/common/IconButton";
import { Segmented } from "@/components/common/Segmented";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { altitudeIds } from "@/testIds/altitude";
import { finePressure } from "./useAltimeter";
import { QNH_METHODS, useQnhForm } from "./useQnhForm";

export function QnhForm({ qnh, hasBaro }: { qnh: Qnh | null; hasBaro: boolean }) {
  const { t } = useTranslation("altitude");
  const format = useFormat();
  const { form, method, chooseMethod, nudge } = useQnhForm(qnh);
  const setButton = (
    <Button
      large
      label={t(method === "gnss" ? "setFromGnss" : "set")}
      disabled={!hasBaro && (method === "gnss" || method === "height")}
      onPress={form.submitForm}
      className={method === "gnss" ? undefined : "mt-[18px] min-w-24"}
      testID={altitudeIds.set}
    />
  );

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          large
          icon={Minus}
          label={t("lower")}
          onPress={() => nudge(-1)}
          className="bg-raised"
          testID={altitudeIds.lower}
        />
        <View className="flex-1">
          <Text variant="title" tabular className="text-center">
            {qnh ? t("qnhShort", { qnh: finePressure(format, qnh.hpa) }) : t("noQnh")}
          </Text>
          <Text variant="caption" className="text-center">
            {t(`origin.${qnh?.origin ?? "none"}`)}
          </Text>
        </View>
        <IconButton
          large
          icon={Plus}
          label={t("raise")}
          onPress={() => nudge(1)}
          className="bg-raised"
          testID={altitudeIds.raise}
        />
      </View>
      <Segmented
        choices={QNH_METHODS}
        value={method}
        labelOf={(choice) => {
          if (choice === "gnss") return t("source.gnss");
          return choice === "height" ? t("height") : format.unitLabel(choice);
        }}
        onChange={chooseMethod}
        testID={altitudeIds.method}
      />
      {method === "gnss" ? (
        <>
          {setButton}
          {form.errors.typed ? (
            <Text variant="caption" role="alert" className="text-danger">
              {form.errors.typed}
            </Text>
          ) : null}
        </>
      ) : (
        <View className="flex-row items-start gap-2">
          <Field
            form={form}
            name="typed"
            label={
              method === "height"
                ? t("heightIn", { unit: format.unitLabel(format.units.altitude) })
                : t("qnhIn", { unit: format.unitLabel(method) })
            }
            keyboardType={method === "height" ? "numbers-and-punctuation" : "decimal-pad"}
            onSubmitEditing={form.submitForm}
            className="flex-1"
            testID={altitudeIds.value}
          />
          {setButton}
        </View>
      )}
    </Card>
  );
}
