import X from "lucide-react-native/icons/x";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import { type Alert, alertDismissed } from "@/store/alerts/alertsSlice";
import { useAppSelector } from "@/store/hooks";
import { commonIds } from "@/testIds/common";
import { cn } from "@/theme/cn";
import { TILE_TONES } from "../cockpit/tile/TileFrame";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ContainedOverlay } from "../common/Contained";
import { IconButton } from "../common/IconButton";

/** A long message scrolls, rather than squeeze the instruments. */
const MOST_OF_HEIGHT = 0.2;
const ONE_ROW_FROM_WIDTH = 560;

function AlertCard({ id, tone, title, body, offer }: Alert) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { width, height } = useWindowDimensions();
  const oneRow = width >= ONE_ROW_FROM_WIDTH;

  const offerButton = offer && (
    <Button
      large
      className={oneRow ? "max-w-[40%]" : "m-1.5 mt-0"}
      label={offer.label}
      testID={commonIds.alertOffer}
      onPress={() => {
        dispatch(alertDismissed(id));
        dispatch(offer.action);
      }}
    />
  );
  return (
    <View
      testID={commonIds.alert}
      className={cn(
        "mx-[5px] mt-1 rounded-2xl border-2",
        TILE_TONES[tone === "info" ? "plain" : tone],
      )}
    >
      <View className="flex-row items-center">
        <ScrollView className="flex-1" style={{ maxHeight: MOST_OF_HEIGHT * height }}>
          <Banner tone={tone} title={title} text={body} className="border-0 py-1.5 pr-1" />
        </ScrollView>
        {oneRow && offerButton}
        <IconButton
          large
          icon={X}
          label={t("dismiss")}
          testID={commonIds.alertDismiss}
          onPress={() => dispatch(alertDismissed(id))}
        />
      </View>
      {!oneRow && offerButton}
    </View>
  );
}

/**
 * Shows one card, the newest of the gravest, above the screens. They make room for it, so it
 * covers no instrument and no control.
 */
export function AlertCards({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const raised = useAppSelector((state) => state.alerts.raised);
  const alert = raised.filter(({ tone }) => tone === "danger").at(-1) ?? raised.at(-1);
  const belowCard = useMemo(() => ({ ...insets, top: 0 }), [insets]);

  return (
    <>
      {alert && (
        <View
          className="bg-ground"
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <ContainedOverlay key={alert.id}>
            <AlertCard {...alert} />
          </ContainedOverlay>
        </View>
      )}
      {/* A sheet fills this frame, and so leaves the card in view. */}
      <View className="flex-1">
        <SafeAreaInsetsContext value={alert ? belowCard : insets}>{children}</SafeAreaInsetsContext>
      </View>
    </>
  );
}
