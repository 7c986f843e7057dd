import { useEffect } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import { noticeHidden } from "@/store/alerts/alertsSlice";
import { useAppSelector } from "@/store/hooks";
import { commonIds } from "@/testIds/common";
import { Text } from "../common/Text";

const SHOWN_MS = 4000;
const SHOWN_WITH_OFFER_MS = 8000;
/** Clears the tab bar and a page's buttons. In flight it lies on the status bar, which has no control. */
const LIFT = 76;

export function NoticeBar() {
  const dispatch = useDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const notice = useAppSelector((state) => state.alerts.notice);
  const inFlight = useAppSelector((state) => state.recording.flight !== null);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(
      () => dispatch(noticeHidden()),
      notice.offer ? SHOWN_WITH_OFFER_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  if (!notice) return null;
  const { text, offer } = notice;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={inFlight && !offer ? { top } : { bottom: bottom + LIFT }}
    >
      <View
        role="status"
        aria-live="polite"
        pointerEvents={offer ? "auto" : "none"}
        testID={commonIds.notice}
        className="min-h-10 w-full max-w-md flex-row items-center rounded-2xl bg-ink"
      >
        <Text className="flex-1 px-4 py-1 text-onInk leading-5">{text}</Text>
        {offer && (
          <Pressable
            role="button"
            testID={commonIds.noticeOffer}
            className="min-h-14 justify-center px-4 active:opacity-60"
            onPress={() => {
              dispatch(noticeHidden());
              dispatch(offer.action);
            }}
          >
            <Text className="font-bold text-onInk underline">{offer.label}</Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
