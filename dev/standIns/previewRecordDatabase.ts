export const openPreviewRecordDatabase = async (): Promise<object> => ({});
