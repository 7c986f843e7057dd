import type { Saga } from "redux-saga";

export const devicesReducers = {};
export const devicesSagas: Saga[] = [];
