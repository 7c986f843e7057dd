import { useMemo, useRef } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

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
export function useDrag(handlers: DragHandlers): PanGesture {
  const latest = useRef(handlers);
  latest.current = handlers;

  return useMemo(() => {
    const start = { x: 0, y: 0 };
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        Object.assign(start, { x: absoluteX, y: absoluteY });
        latest.current.onGrab?.();
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        latest.current.onDrag(absoluteX - start.x, absoluteY - start.y);
      })
      .onEnd(({ absoluteX, absoluteY }, completed) => {
        if (completed) latest.current.onDrop(absoluteX - start.x, absoluteY - start.y);
      })
      .onFinalize(() => latest.current.onRelease());
  }, []);
}
