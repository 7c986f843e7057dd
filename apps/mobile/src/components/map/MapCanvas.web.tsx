import type { Map as WebMap } from "maplibre-gl";
import { useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../common/Text";
import { cameraStop } from "./cameraStop";
import { useByValue, useShown } from "./holding";
import type { MapCanvasProps } from "./mapTypes";
import { PressableLayersContext, squareAround } from "./pressable";
import { closeWebMap, moveWebMap, openWebMap, WebMapContext } from "./webMap";

export function MapCanvas({ camera, interactive, children, ...events }: MapCanvasProps) {
  const { onPress, onRegionChange } = events;
  const { t } = useTranslation("maps");
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const [failed, setFailed] = useState(false);
  const pressableLayers = useContext(PressableLayersContext);
  const stop = useByValue(cameraStop(useShown(camera)));
  const movedByUser = useRef(false);

  const press = useEffectEvent((pressed: WebMap, x: number, y: number) => {
    const { lat, lng } = pressed.unproject([x, y]);
    const layers = [...pressableLayers].filter((id) => pressed.getLayer(id));
    const within = (reach?: number) =>
      pressed.queryRenderedFeatures(squareAround(x, y, reach), { layers })[0];
    onPress?.({
      position: { lat, lon: lng },
      feature: within(1) ?? within() ?? null,
    });
  });

  const report = useEffectEvent((moved: WebMap, byUser: boolean) => {
    movedByUser.current ||= byUser;
    if (!onRegionChange) return;
    const { lat, lng } = moved.getCenter();
    const view = moved.getBounds();
    onRegionChange({
      center: { lat, lon: lng },
      zoom: moved.getZoom(),
      bounds: [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      byUser,
    });
  });

  const refit = useEffectEvent((resized: WebMap) => {
    if ("bounds" in stop && !movedByUser.current) moveWebMap(resized, stop, 0);
  });
  const place = useEffectEvent((opened: WebMap) => moveWebMap(opened, stop, 0));

  useEffect(() => {
    if (!container.current) return;
    let mounted = true;
    const opening = openWebMap(container.current).then(
      (opened) => {
        if (!mounted) return opened;
        opened.on("click", ({ point }) => press(opened, point.x, point.y));
        opened.on("moveend", ({ originalEvent }) => report(opened, originalEvent !== undefined));
        opened.on("resize", () => refit(opened));
        place(opened);
        setMap(opened);
        return opened;
      },
      () => setFailed(true),
    );
    return () => {
      mounted = false;
      void opening.then((opened) => opened && closeWebMap(opened));
    };
  }, []);

  useEffect(() => {
    movedByUser.current = false;
    if (map) moveWebMap(map, stop, stop.duration);
  }, [map, stop]);

  if (failed) {
    return (
      <View className="flex-1 items-center justify-center p-4">
        <Text variant="caption" className="text-center">
          {t("cannotDraw")}
        </Text>
      </View>
    );
  }

  const pointerEvents = interactive ? "auto" : "none";
  return (
    <div style={{ position: "absolute", inset: 0, pointerEvents }} data-drawn={map !== null}>
      <div ref={container} style={{ position: "absolute", inset: 0 }} inert={!interactive} />
      <WebMapContext value={map}>{map && children}</WebMapContext>
    </div>
  );
}
