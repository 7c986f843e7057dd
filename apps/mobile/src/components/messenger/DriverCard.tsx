import type { driverCardSchema } from "@packages/types/messenger";
import Car from "lucide-react-native/icons/car";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";

import { messengerIds as ids } from "@/testIds/competitions";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";

export function DriverCard({ name, vehicle, seats }: z.infer<typeof driverCardSchema>) {
  const { t } = useTranslation("competitions");
  return (
    <View
      testID={ids.driver}
      className="mt-1 flex-row items-center gap-3 rounded-xl bg-accentSoft px-3 py-2"
    >
      <Car size={28} color={useColors().accentInk} />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text>{vehicle}</Text>
      </View>
      <View className="items-center">
        <Text variant="title" tabular>
          {seats}
        </Text>
        <Text variant="label">{t("messenger.seats")}</Text>
      </View>
    </View>
  );
}
