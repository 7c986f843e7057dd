import Flatbush from "flatbush";

import type { Bounds } from "../geo/bounds";
import { type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "../geo/sphere";

export type BoxSearch<Item> = (bounds: Bounds) => Item[];

export function boxIndex<Item>(items: Item[], boundsOf: (item: Item) => Bounds): BoxSearch<Item> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...boundsOf(item));
  tree.finish();
  return (bounds) => tree.search(...bounds).flatMap((index) => items[index] ?? []);
}

export const metresPerLon = (lat: number) => METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

export function boxAround({ lat, lon }: LatLon, reachM: number): Bounds {
  const latSpan = reachM / METRES_PER_DEGREE;
  const lonSpan = reachM / metresPerLon(lat);
  return [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan];
}
