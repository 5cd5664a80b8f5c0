export const gameDay = {};
