import airspace from "./airspace.json";
import altitudes from "./altitudes.json";
import battery from "./battery.json";
import competitions from "./competitions.json";
import devices from "./devices.json";
import editing from "./editing.json";
import firstFlight from "./firstFlight.json";
import hikeAndFly from "./hikeAndFly.json";
import live from "./live.json";
import logbook from "./logbook.json";
import maps from "./maps.json";
import replay from "./replay.json";
import screens from "./screens.json";
import tasks from "./tasks.json";
import tiles from "./tiles.json";
import touchAndGo from "./touchAndGo.json";
import troubleshooting from "./troubleshooting.json";
import wind from "./wind.json";

/** In reading order. */
export default {
  firstFlight,
  altitudes,
  tiles,
  screens,
  editing,
  logbook,
  replay,
  wind,
  live,
  maps,
  airspace,
  tasks,
  hikeAndFly,
  touchAndGo,
  competitions,
  devices,
  battery,
  troubleshooting,
};
