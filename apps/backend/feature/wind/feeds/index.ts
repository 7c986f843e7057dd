import { aemetHourly, aemetTenMinute } from "./aemet";
import { arso } from "./arso";
import { geosphere } from "./geosphere";
import { meteogalicia } from "./meteogalicia";
import { meteoswiss } from "./meteoswiss";
import { slf } from "./slf";

export const FEEDS = [meteoswiss, slf, geosphere, aemetHourly, aemetTenMinute, meteogalicia, arso];
