import type { Saga } from "redux-saga";

export const recordingReducers = {};
export const recordingSagas: Saga[] = [];
