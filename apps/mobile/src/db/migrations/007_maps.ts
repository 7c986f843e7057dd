export const mapsTables = "";
