export type RecordDatabase = object;
