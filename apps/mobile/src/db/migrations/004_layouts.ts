export const layoutsTables = "";
