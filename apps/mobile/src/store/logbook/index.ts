import type { Saga } from "redux-saga";

export const logbookReducers = {};
export const logbookSagas: Saga[] = [];
