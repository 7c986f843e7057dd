import type { Saga } from "redux-saga";

export const tasksReducers = {};
export const tasksSagas: Saga[] = [];
