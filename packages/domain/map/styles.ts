import * as z from "zod";

import type { Tile } from "./tiles";

export const mapStyleSchema = z.enum(["topographic", "terrain", "satellite", "dark"]);
export type MapStyle = z.infer<typeof mapStyleSchema>;

/** Where tiles come from: Mapbox, or anything that answers on the same paths. */
export const tileProviderSchema = z.object({
  origin: z.url({ protocol: /^https?$/ }),
  token: z.string().min(1),
});
export type TileProvider = z.infer<typeof tileProviderSchema>;

export const PACK_MIN_ZOOM = 5;
export const PACK_MAX_ZOOM = 12;
export const ELEVATION_ZOOM = 11;

const drawn = (style: string) => `/styles/v1/mapbox/${style}/tiles/512/{z}/{x}/{y}@2x`;

/** `typicalBytes` is a guess at a mountain tile, for the size shown before a download. */
export const TILESETS = {
  outdoors: { path: drawn("outdoors-v12"), packZoom: PACK_MAX_ZOOM, typicalBytes: 180_000 },
  imagery: { path: drawn("satellite-streets-v12"), packZoom: PACK_MAX_ZOOM, typicalBytes: 220_000 },
  night: { path: drawn("dark-v11"), packZoom: PACK_MAX_ZOOM, typicalBytes: 60_000 },
  elevation: {
    path: "/v4/mapbox.terrain-rgb/{z}/{x}/{y}.pngraw",
    packZoom: ELEVATION_ZOOM,
    typicalBytes: 110_000,
  },
};
export type Tileset = keyof typeof TILESETS;

/** Bottom first. Mapbox has no terrain style, so ours shades the relief over the outdoor map. */
export const STYLE_TILESETS: Record<MapStyle, Tileset[]> = {
  topographic: ["outdoors"],
  terrain: ["outdoors", "elevation"],
  satellite: ["imagery"],
  dark: ["night"],
};

const CREDITS = [
  { label: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
  { label: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
];
const IMAGERY_CREDIT = { label: "© Maxar", url: "https://www.maxar.com/" };
export const MAP_FEEDBACK_URL = "https://apps.mapbox.com/feedback/";

export function creditsOf(style: MapStyle) {
  return style === "satellite" ? [...CREDITS, IMAGERY_CREDIT] : CREDITS;
}

function urlTemplate({ origin, token }: TileProvider, tileset: Tileset): string {
  return `${origin}${TILESETS[tileset].path}?access_token=${encodeURIComponent(token)}`;
}

export function tileUrl(provider: TileProvider, tileset: Tileset, { z, x, y }: Tile): string {
  return urlTemplate(provider, tileset).replace("{z}/{x}/{y}", `${z}/${x}/${y}`);
}

/** A source and the one layer that draws it, both in the style specification's terms. */
export type StylePart = {
  id: string;
  tileset: Tileset;
  source: { type: "raster" | "raster-dem"; tiles: string[]; tileSize: number; maxzoom: number };
  layer:
    | { type: "raster"; minzoom?: number }
    | { type: "hillshade"; paint: { "hillshade-exaggeration": number } };
};

const DETAIL_MAX_ZOOM = 17;

/**
 * Closer than a pack reaches, the picture has a second source above the first. While its tiles
 * are slow or unreachable, the pack's tiles show through, enlarged.
 */
export function styleParts(style: MapStyle, provider: TileProvider): StylePart[] {
  return STYLE_TILESETS[style].flatMap((tileset): StylePart[] => {
    const tiles = [urlTemplate(provider, tileset)];
    const maxzoom = TILESETS[tileset].packZoom;
    if (tileset === "elevation") {
      const source = { type: "raster-dem", tiles, tileSize: 256, maxzoom } as const;
      const layer = { type: "hillshade", paint: { "hillshade-exaggeration": 0.6 } } as const;
      return [{ id: tileset, tileset, source, layer }];
    }
    const source = { type: "raster", tiles, tileSize: 512, maxzoom } as const;
    return [
      { id: tileset, tileset, source, layer: { type: "raster" } },
      {
        id: `${tileset}-detail`,
        tileset,
        source: { ...source, maxzoom: DETAIL_MAX_ZOOM },
        layer: { type: "raster", minzoom: maxzoom + 0.5 },
      },
    ];
  });
}

/** The whole style as MapLibre reads it from a URL. */
export function styleDocument(style: MapStyle, provider: TileProvider) {
  const parts = styleParts(style, provider);
  const attribution = creditsOf(style)
    .map(({ label, url }) => `<a href="${url}">${label}</a>`)
    .join(" ");
  return {
    version: 8,
    name: style,
    sources: Object.fromEntries(parts.map(({ id, source }) => [id, { ...source, attribution }])),
    layers: parts.map(({ id, layer }) => ({ ...layer, id, source: id })),
  };
}
