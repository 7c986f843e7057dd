export const devicesIds = {
  scan: "devices.scan",
  found: "devices.found",
  paired: "devices.paired",
  prefer: "devices.prefer",
  forget: "devices.forget",
  bluetooth: (state: string) => `devices.bluetooth.${state}`,
  glassesValue: (name: string) => `devices.glasses.${name}`,
  brightness: "devices.brightness",
  radarTarget: "traffic.radar",
  mapTarget: "traffic.map",
};
