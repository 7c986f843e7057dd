import type { DeviceMessage } from "@packages/domain/device/messages";
import { hearTraffic, NO_TRAFFIC, type Traffic } from "@packages/domain/device/traffic";
import type { Fix } from "@packages/domain/track/fix";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

export type DeviceStatus = {
  connected: boolean;
  heardT?: number;
  pressureT?: number;
  trafficT?: number;
  hpa?: number;
  climbMs?: number;
  batteryPercent?: number;
  batteryVolts?: number;
  /** Damaged lines. */
  dropped: number;
};

type Heard = {
  id: string;
  t: number;
  messages: DeviceMessage[];
  dropped: number;
  phone: Fix | null;
};

type DevicesState = { screenOpen: boolean; status: Record<string, DeviceStatus>; traffic: Traffic };

const initialState: DevicesState = { screenOpen: false, status: {}, traffic: NO_TRAFFIC };

function afterHearing(
  before: DeviceStatus | undefined,
  { t, messages, dropped }: Heard,
): DeviceStatus {
  const status = { ...before, connected: true, dropped: (before?.dropped ?? 0) + dropped };
  for (const message of messages) {
    status.heardT = t;
    if (message.kind === "vario") {
      if (message.hpa !== null) status.pressureT = t;
      for (const name of ["hpa", "climbMs", "batteryPercent", "batteryVolts"] as const) {
        status[name] = message[name] ?? status[name];
      }
    } else if (message.kind === "receiverPressure") {
      if (!status.pressureT) status.hpa = message.hpa;
    } else if (message.kind !== "receiver") status.trafficT = t;
  }
  return status;
}

export const devicesSlice = createSlice({
  name: "devices",
  initialState,
  reducers: {
    devicesScreenChanged: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      screenOpen: payload,
    }),

    linkChanged(state, { payload }: PayloadAction<{ id: string; connected: boolean }>) {
      state.status[payload.id] = {
        dropped: 0,
        ...state.status[payload.id],
        connected: payload.connected,
      };
    },

    deviceHeard(draft, { payload }: PayloadAction<Heard>): DevicesState {
      const state: DevicesState = original(draft) ?? initialState;
      const { id, t, messages, phone } = payload;
      const origin = phone && { lat: phone.lat, lon: phone.lon, altM: phone.gnssAlt };
      return {
        ...state,
        status: { ...state.status, [id]: afterHearing(state.status[id], payload) },
        traffic: messages.reduce(
          (traffic, message) =>
            message.kind === "vario" || message.kind === "receiverPressure"
              ? traffic
              : hearTraffic(traffic, message, t, origin),
          state.traffic,
        ),
      };
    },
  },
});

export const { devicesScreenChanged, linkChanged, deviceHeard } = devicesSlice.actions;
