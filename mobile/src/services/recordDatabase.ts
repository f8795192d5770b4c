type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the record store uses. It is one connection. */
export type RecordDatabase = {
  /** Runs one or more statements without parameters. */
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
};
