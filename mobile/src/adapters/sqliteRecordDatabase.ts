export const openSqliteRecordDatabase = async (): Promise<object> => ({});
