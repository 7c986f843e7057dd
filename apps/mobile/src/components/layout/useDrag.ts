import { useMemo, useRef } from "react";
import { Platform, type PointerEvent } from "react-native";
import { Gesture, State } from "react-native-gesture-handler";

/** Distances are in dp from where the finger came down. */
export type DragHandlers = {
  onGrab?: () => void;
  onDrag: (dx: number, dy: number) => void;
  onDrop: (dx: number, dy: number) => void;
  /** After a drop, a tap or an interruption alike. */
  onRelease: () => void;
};

/**
 * The gesture's own translation leaves out the distance that started it, and changes when the
 * dragged view moves, so this one goes by the finger's place on the screen.
 */
export function useDrag(handlers: DragHandlers) {
  const latest = useRef(handlers);
  latest.current = handlers;

  return useMemo(() => {
    // Objects, since the worklet plugin gives each callback its own copy of a variable.
    const start = { x: 0, y: 0 };
    const finger = { x: 0, y: 0 };
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        Object.assign(start, { x: absoluteX, y: absoluteY });
        Object.assign(finger, start);
        latest.current.onGrab?.();
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        Object.assign(finger, { x: absoluteX, y: absoluteY });
        latest.current.onDrag(finger.x - start.x, finger.y - start.y);
      })
      .onFinalize(({ state }) => {
        if (state !== State.CANCELLED)
          latest.current.onDrop(finger.x - start.x, finger.y - start.y);
        latest.current.onRelease();
      });

    // On the web the gesture misses a move that crosses its view's edge, which may be the only one.
    function followPointer({ nativeEvent }: PointerEvent) {
      Object.assign(finger, { x: nativeEvent.clientX, y: nativeEvent.clientY });
    }
    return { gesture, onPointerMove: Platform.OS === "web" ? followPointer : undefined };
  }, []);
}
