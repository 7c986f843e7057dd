import type { Saga } from "redux-saga";

export const altitudeReducers = {};
export const altitudeSagas: Saga[] = [];
