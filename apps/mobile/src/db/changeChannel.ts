import { buffers, eventChannel } from "redux-saga";

import { watchChanges } from "./changes";

/** For a saga: changes to any of the topics, of which only the newest waits. */
export function changeChannel(...topics: string[]) {
  return eventChannel<string>((emit) => {
    const stops = topics.map((topic) => watchChanges(topic, () => emit(topic)));
    return () => {
      for (const stop of stops) stop();
    };
  }, buffers.sliding(1));
}
