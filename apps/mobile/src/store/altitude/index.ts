import { altitudeSlice } from "./altitudeSlice";
import { noticeLostSources } from "./sourceNotices";
import { followTrackerClock } from "./trackerClock";
import { soundVario } from "./varioSound";

export const altitudeReducers = { altitude: altitudeSlice.reducer };
export const altitudeSagas = [followTrackerClock, soundVario, noticeLostSources];
