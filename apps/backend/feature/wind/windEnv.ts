export const windEnv = {};
