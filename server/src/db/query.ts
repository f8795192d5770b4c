import type pg from 'pg';

/** The pool, or the client of a transaction. */
export type Database = pg.Pool | pg.PoolClient;

const statementNames = new Map<string, string>();

/** Naming a statement makes PostgreSQL parse it once per connection. */
function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

/** Runs one prepared statement. `sql` must be constant text; pass every value in `values`. */
export async function queryRows<Row extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>({ name: getStatementName(sql), text: sql, values });
  return result.rows;
}

/** Plans `sql` for `values` on each call. PostgreSQL may use one plan for all values of a prepared statement. */
export async function queryRowsUnprepared<Row extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[],
): Promise<Row[]> {
  return (await database.query<Row>(sql, values)).rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row ?? null;
}

/** For a statement that always returns a row, such as an aggregate or `INSERT … RETURNING`. */
export async function queryRow<Row extends pg.QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Expected one row, received none: ${sql}`);
  return row;
}

export async function executeStatement(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<void> {
  await queryRows(database, sql, values);
}
