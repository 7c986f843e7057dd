export const flightsTables = "";
