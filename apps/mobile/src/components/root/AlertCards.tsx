import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import { alertDismissed } from "@/store/alerts/alertsSlice";
import { useAppSelector } from "@/store/hooks";
import { commonIds } from "@/testIds/common";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";

/** One card at a time, so that the instruments stay readable: the newest of the gravest. */
export function AlertCards() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const raised = useAppSelector((state) => state.alerts.raised);
  const alert = raised.filter(({ tone }) => tone === "danger").at(-1) ?? raised.at(-1);
  if (!alert) return null;

  const { id, offer } = alert;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 items-center p-2" style={{ top }}>
      <Banner
        tone={alert.tone}
        title={alert.title}
        text={alert.body}
        testID={commonIds.alert}
        className="w-full max-w-md border-2"
      >
        <View className="flex-row gap-3">
          <Button
            large
            variant="secondary"
            className="flex-1"
            label={t("dismiss")}
            testID={commonIds.alertDismiss}
            onPress={() => dispatch(alertDismissed(id))}
          />
          {offer && (
            <Button
              large
              className="flex-1"
              label={offer.label}
              testID={commonIds.alertOffer}
              onPress={() => {
                dispatch(alertDismissed(id));
                dispatch(offer.action);
              }}
            />
          )}
        </View>
      </Banner>
    </View>
  );
}
