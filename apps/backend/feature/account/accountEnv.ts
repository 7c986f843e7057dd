export const accountEnv = {};
