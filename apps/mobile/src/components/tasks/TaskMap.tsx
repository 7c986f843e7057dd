import { boundsOf } from "@packages/domain/geo/bounds";
import { outlinesOf } from "@packages/domain/task/outlines";
import type { Task } from "@packages/domain/task/task";
import { planOf } from "@packages/domain/task/taskPlan";
import { useMemo } from "react";
import { View } from "react-native";

import { taskIds } from "@/testIds/tasks";
import { Text } from "../common/Text";
import { MapMarker } from "../map/MapMarker";
import { MapView } from "../map/MapView";
import { TaskLayers } from "./TaskLayers";

/** A wider cylinder is only touched, and showing it whole would shrink the route to a knot. */
const WHOLE_UP_TO_RADIUS_M = 2000;

function routeBounds(task: Task) {
  const small = outlinesOf(task).filter(
    (_, at) => (task.turnpoints[at]?.radius ?? 0) <= WHOLE_UP_TO_RADIUS_M,
  );
  return boundsOf([...planOf(task).route, ...small.flat()]);
}

/** The whole route, with each turnpoint's number where the route touches it. */
export function TaskMap({ task }: { task: Task }) {
  const { route, first } = planOf(task);
  const bounds = useMemo(() => routeBounds(task), [task]);
  // Last first, so that of two in one place the earlier lies on top.
  const touches = route.map((position, at) => ({ position, number: at + 1 })).reverse();

  return (
    <View className="h-56 overflow-hidden rounded-2xl border border-line">
      {bounds && (
        <MapView interactive={false} camera={{ bounds, padding: 26 }} testID={taskIds.map}>
          <TaskLayers task={task} next={first} route={route} />
          {touches.map(({ position, number }) => (
            <MapMarker key={number} position={position} anchor="bottom">
              <View
                testID={taskIds.mapNumber}
                className="mb-0.5 h-5 min-w-5 items-center justify-center rounded-full border border-surface bg-ink px-0.5"
              >
                <Text maxFontSizeMultiplier={1} className="font-bold text-onInk text-xs">
                  {number}
                </Text>
              </View>
            </MapMarker>
          ))}
        </MapView>
      )}
    </View>
  );
}
