import { connectDevices, learnDeviceTypes } from "./connections";
import { devicesSlice } from "./devicesSlice";
import { feedBarometer, soundTrafficAlarm } from "./instruments";

export const devicesReducers = { devices: devicesSlice.reducer };
export const devicesSagas = [connectDevices, learnDeviceTypes, feedBarometer, soundTrafficAlarm];
