import { keepCredentials, signOutWhenAsked } from "./accountSagas";
import { feedLiveQueue } from "./feedSagas";
import { liveSlice } from "./liveSlice";
import { showOnLockScreen } from "./lockScreenSaga";
import {
  expectUploads,
  keepProfile,
  keepSendingMedia,
  keepSendingPositions,
  keepUploading,
  watchForChances,
  watchForRenames,
} from "./sendSagas";

export const liveReducers = { live: liveSlice.reducer };

export const liveSagas = [
  signOutWhenAsked,
  keepCredentials,
  feedLiveQueue,
  expectUploads,
  keepSendingPositions,
  keepSendingMedia,
  keepUploading,
  keepProfile,
  watchForChances,
  watchForRenames,
  showOnLockScreen,
];
