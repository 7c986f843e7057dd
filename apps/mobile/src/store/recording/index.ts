import { announceRecorder, obeyCommands, recoverRecording, runPractice } from "./commandSagas";
import {
  followEnd,
  keepScreenOn,
  summariseLeftovers,
  warnOfFullDisk,
  warnOfLostLocation,
} from "./reactionSagas";
import { recordingReducer } from "./recordingSlice";

export const recordingReducers = { recording: recordingReducer };
export const recordingSagas = [
  announceRecorder,
  obeyCommands,
  runPractice,
  warnOfFullDisk,
  warnOfLostLocation,
  keepScreenOn,
  followEnd,
  recoverRecording,
  summariseLeftovers,
];
