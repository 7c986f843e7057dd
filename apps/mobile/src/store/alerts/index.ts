import { select, takeEvery } from "typed-redux-saga";

import { notifications } from "@/platform/notifications";
import { sound } from "@/platform/sound";
import { type Alert, alertDismissed, alertRaised, alertsSlice } from "./alertsSlice";

/** The card is shown whatever the speaker or the notification permission does. */
function announce(alert: Alert) {
  return Promise.allSettled([alert.sound && sound.play(alert.sound), notifications.show(alert)]);
}

function* announceAlerts() {
  yield* takeEvery(alertRaised, ({ payload }) => announce(payload));
  yield* takeEvery(alertDismissed, function* () {
    const { raised } = yield* select(alertsSlice.selectSlice);
    if (!raised.some((alert) => alert.sound === "siren")) sound.stop("siren");
  });
}

export const alertsReducers = { alerts: alertsSlice.reducer };
export const alertsSagas = [announceAlerts];
