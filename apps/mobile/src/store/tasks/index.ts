import { announceCourse } from "./courseAlerts";
import { rememberCourse, supplyCourseInputs } from "./inputSagas";

export const tasksReducers = {};
export const tasksSagas = [supplyCourseInputs, rememberCourse, announceCourse];
