import type { Saga } from "redux-saga";

export const windReducers = {};
export const windSagas: Saga[] = [];
