import { forgetDeletedAccount, keepConnected } from "./connectionSagas";
import { messengerSlice } from "./messengerSlice";
import { announcePushes } from "./pushSagas";
import { followDeadline, reportSafety } from "./raceSagas";

export const competitionsReducers = { messenger: messengerSlice.reducer };
export const competitionsSagas = [
  announcePushes,
  keepConnected,
  forgetDeletedAccount,
  followDeadline,
  reportSafety,
];
