import account from "./account.json";
import airspace from "./airspace.json";
import altitude from "./altitude.json";
import cockpit from "./cockpit.json";
import common from "./common.json";
import competitions from "./competitions.json";
import devices from "./devices.json";
import fly from "./fly.json";
import layout from "./layout.json";
import live from "./live.json";
import logbook from "./logbook.json";
import manual from "./manual.json";
import maps from "./maps.json";
import onboarding from "./onboarding.json";
import permissions from "./permissions.json";
import replay from "./replay.json";
import session from "./session.json";
import settings from "./settings.json";
import tasks from "./tasks.json";
import wind from "./wind.json";

export default {
  account,
  airspace,
  altitude,
  cockpit,
  common,
  competitions,
  devices,
  fly,
  layout,
  live,
  logbook,
  manual,
  maps,
  onboarding,
  permissions,
  replay,
  session,
  settings,
  tasks,
  wind,
};
