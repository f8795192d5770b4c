import initSqlJs from 'sql.js';

import type { RecordDatabase } from '@/services';

async function createSqlJsDatabase(): Promise<RecordDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => ({ changes: database.run(sql, parameters).getRowsModified() }),
    async getAllAsync<Row>(sql: string, parameters: unknown[]) {
      const rows: Row[] = [];
      database.each(sql, parameters, (row: Row) => rows.push(row));
      return rows;
    },
  };
}

/** Each call of the returned function opens the same in-memory database, as a restarted app would. */
export function createRecordDatabaseOpener() {
  let database: Promise<RecordDatabase> | undefined;
  return () => (database ??= createSqlJsDatabase());
}
