export const cockpitIds = {
  page: "cockpit.page",
  pages: "cockpit.pages",
  pageName: "cockpit.pageName",
  recording: "cockpit.recording",
  armed: "cockpit.armed",
  practice: "cockpit.practice",
  signal: "cockpit.signal",
  landed: "cockpit.landed",
  landedEnd: "cockpit.landedEnd",
  menu: "cockpit.menu",
  unlock: "cockpit.unlock",
  puck: "cockpit.puck",
  exportWind: "cockpit.exportWind",
  tile: (type: string) => `tile.${type}`,
  value: (type: string) => `value.${type}`,
  appearance: (field: string) => `appearance.${field}`,
};

export const menuIds = {
  end: "menu.end",
  edit: "menu.edit",
  startNow: "menu.startNow",
  weather: "menu.weather",
  race: "menu.race",
  mute: "menu.mute",
  lock: "menu.lock",
  home: "menu.home",
};
