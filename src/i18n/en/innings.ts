export const innings = {};
