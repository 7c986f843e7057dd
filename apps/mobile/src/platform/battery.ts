import type { BatteryPort } from "@packages/platform/battery";
import { getBatteryLevelAsync } from "expo-battery";

/** It is asked, since Android announces a change only at "low" and "okay". */
export const battery: BatteryPort = {
  async level() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : level;
  },
};
