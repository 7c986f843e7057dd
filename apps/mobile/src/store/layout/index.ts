import type { Saga } from "redux-saga";

export const layoutReducers = {};
export const layoutSagas: Saga[] = [];
