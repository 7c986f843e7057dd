import type { Bounds } from "../geo/bounds";
import { type Country, type ProviderId, providerIdSchema } from "./station";

type Provider = {
  name: string;
  country: Country;
  /** Where its stations stand, in whole degrees. */
  coverage: Bounds;
  /** In the provider's own words, so never translated. */
  credit: string;
  /** For a tile or a map, where the whole credit is too long. */
  briefCredit?: string;
  website: string;
  licence: { name: string; url: string } | null;
};

const CC_BY = { name: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" };
const CC_BY_SA = { name: "CC BY-SA 4.0", url: "https://creativecommons.org/licenses/by-sa/4.0/" };

export const PROVIDERS: Record<ProviderId, Provider> = {
  meteoswiss: {
    name: "MeteoSwiss",
    country: "CH",
    coverage: [5, 45, 11, 48],
    credit: "Source: MeteoSwiss",
    website: "https://www.meteoswiss.admin.ch",
    licence: CC_BY,
  },
  slf: {
    name: "SLF",
    country: "CH",
    coverage: [5, 45, 11, 48],
    credit: "WSL Institute for Snow and Avalanche Research SLF",
    briefCredit: "Source: WSL/SLF",
    website: "https://www.slf.ch",
    licence: CC_BY,
  },
  geosphere: {
    name: "GeoSphere Austria",
    country: "AT",
    coverage: [9, 46, 18, 50],
    credit: "Data: GeoSphere Austria",
    website: "https://data.hub.geosphere.at",
    licence: CC_BY,
  },
  aemet: {
    name: "AEMET",
    country: "ES",
    coverage: [-19, 27, 5, 44],
    credit: "Fuente: AEMET",
    website: "https://www.aemet.es",
    licence: null,
  },
  meteogalicia: {
    name: "MeteoGalicia",
    country: "ES",
    coverage: [-10, 41, -6, 44],
    credit: "Fonte dos datos: Xunta de Galicia",
    website: "https://www.meteogalicia.gal",
    licence: CC_BY_SA,
  },
  arso: {
    name: "ARSO",
    country: "SI",
    coverage: [13, 45, 17, 47],
    credit: "Vir: ARSO",
    website: "https://meteo.arso.gov.si",
    licence: null,
  },
};

/** The providers of these stations, each once. */
export function providersOf(stations: readonly { provider: ProviderId }[]): Provider[] {
  return providerIdSchema.options
    .filter((id) => stations.some(({ provider }) => provider === id))
    .map((id) => PROVIDERS[id]);
}

export function briefCredits(stations: readonly { provider: ProviderId }[]): string {
  return providersOf(stations)
    .map(({ credit, briefCredit = credit }) => briefCredit)
    .join(" · ");
}
