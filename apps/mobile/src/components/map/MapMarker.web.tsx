import { useContext, useLayoutEffect, useRef } from "react";
import { Pressable } from "react-native";

import { useShown } from "./holding";
import type { MapMarkerProps } from "./mapTypes";
import { WebMapContext } from "./webMap";

const SHIFTS = { center: "translate(-50%, -50%)", bottom: "translate(-50%, -100%)" };

export function MapMarker({ position, anchor = "center", onPress, children }: MapMarkerProps) {
  const map = useContext(WebMapContext);
  const element = useRef<HTMLDivElement>(null);
  const { lat, lon } = useShown(position);

  useLayoutEffect(() => {
    if (!map) return;
    const place = () => {
      const { x, y } = map.project([lon, Math.max(-90, Math.min(90, lat))]);
      element.current?.style.setProperty(
        "transform",
        `translate(${x}px, ${y}px) ${SHIFTS[anchor]}`,
      );
    };
    place();
    return map.on("move", place).unsubscribe;
  }, [map, lat, lon, anchor]);

  return (
    <div
      ref={element}
      style={{
        position: "absolute",
        top: 0,
        left: 0,
        display: "flex",
        width: "max-content",
        pointerEvents: onPress ? "auto" : "none",
      }}
    >
      {onPress ? <Pressable onPress={onPress}>{children}</Pressable> : children}
    </div>
  );
}
