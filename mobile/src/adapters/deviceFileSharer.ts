export const deviceFileSharer = {};
