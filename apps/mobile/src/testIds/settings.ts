export const settingsIds = {
  /** A row that opens a page, such as `settings.layout` or `settings.account`. */
  row: (name: string) => `settings.${name}`,
  unit: (quantity: string) => `settings.unit.${quantity}`,
  language: (code: string) => `language.${code}`,
  gliderType: "settings.gliderType",
  pilotName: "settings.pilotName",
  theme: "settings.theme",
  serverAddress: "server.address",
  serverSave: "server.save",
};
