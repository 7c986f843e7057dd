import { announceRecorder, obeyCommands, recoverRecording, runPractice } from "./commandSagas";
import {
  followEnd,
  keepScreenOn,
  rememberReceiverLead,
  summariseLeftovers,
  surviveErrors,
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
  rememberReceiverLead,
  surviveErrors,
  keepScreenOn,
  followEnd,
  recoverRecording,
  summariseLeftovers,
];
