import type { Saga } from "redux-saga";

export const mapsReducers = {};
export const mapsSagas: Saga[] = [];
