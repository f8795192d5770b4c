export const previewFileSharer = {};
