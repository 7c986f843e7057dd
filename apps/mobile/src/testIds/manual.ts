export const manualIds = {
  chapter: (id: string) => `manual.chapter.${id}`,
  tile: (type: string) => `manual.tile.${type}`,
  screen: (id: string) => `manual.screen.${id}`,
};
