export const altitudeIds = {
  sheet: "altimeter.sheet",
  source: (source: string) => `altimeter.${source}`,
  difference: "altimeter.difference",
  method: "altimeter.method",
  value: "altimeter.value",
  set: "altimeter.set",
  raise: "altimeter.raise",
  lower: "altimeter.lower",
  soundOn: "varioSound.on",
  soundTest: "varioSound.test",
};
