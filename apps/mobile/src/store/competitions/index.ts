import type { Saga } from "redux-saga";

export const competitionsReducers = {};
export const competitionsSagas: Saga[] = [];
