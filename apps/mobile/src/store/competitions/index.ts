import { forgetDeletedAccount, keepConnected } from "./connectionSagas";
import { messengerSlice } from "./messengerSlice";
import { announcePushes } from "./pushSagas";
import { followCorrection, followDeadline, reportSafety } from "./raceSagas";
import { enterWithoutFixes, sendTrackless } from "./tracklessSagas";

export const competitionsReducers = { messenger: messengerSlice.reducer };
export const competitionsSagas = [
  announcePushes,
  keepConnected,
  forgetDeletedAccount,
  followDeadline,
  followCorrection,
  reportSafety,
  enterWithoutFixes,
  sendTrackless,
];
