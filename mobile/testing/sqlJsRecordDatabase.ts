export const createRecordDatabaseOpener = () => async () => ({});
