export const createFakeFileSharer = () => ({});
