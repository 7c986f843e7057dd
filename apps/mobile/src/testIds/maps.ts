export const mapsIds = {
  map: "maps.map",
  credits: "maps.credits",
  style: "maps.style",
  noToken: "maps.noToken",
  download: "maps.download",
  cell: "maps.cell",
  retry: "maps.retry",
  refresh: "maps.refresh",
  delete: "maps.delete",
  importSrtm: "maps.importSrtm",
  airspace: "maps.airspace",
};

export const airspaceIds = {
  import: (kind: string) => `airspace.import.${kind}`,
  paste: "airspace.paste",
  pasteText: "airspace.pasteText",
  pasteSave: "airspace.pasteSave",
  fromServer: "airspace.fromServer",
  report: "airspace.report",
  withoutEffect: "airspace.withoutEffect",
  file: "airspace.file",
  colorBy: "airspace.colorBy",
  zone: "airspace.zone",
  silence: "airspace.silence",
  sideView: "airspace.sideView",
};
