import type { RadarView } from "@/components/cockpit/tile/radarView";

export function RadarTraffic(_props: { view: RadarView }) {
  return null;
}
