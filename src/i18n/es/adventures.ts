export const adventures = {};
