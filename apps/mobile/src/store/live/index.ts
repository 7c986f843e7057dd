import type { Saga } from "redux-saga";

export const liveReducers = {};
export const liveSagas: Saga[] = [];
