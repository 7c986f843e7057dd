export const mapEnv = {};
