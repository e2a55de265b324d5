import {snakeCase} from 'es-toolkit';
import {sql, type Insertable, type RawBuilder, type SqlBool} from 'kysely';
import type {Db} from './database';
import type {Tables} from './schema';

/** Rows as a relation with a table's column types. One parameter carries any number of them. */
export function relationOf<Row extends object>(
  table: keyof Tables,
  rows: readonly Row[],
): RawBuilder<Row> {
  const columns = Object.keys(rows[0] ?? {}).map(
    key => [key as keyof Row, snakeCase(key)] as const,
  );
  const records = rows.map(row => {
    const record: Record<string, unknown> = {};
    for (const [key, column] of columns) {
      record[column] = row[key];
    }
    return record;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

/** Starts an insert of one or more rows that have the same keys. */
export function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(sql`select ${sql.join(columns.map(sql.ref))} from ${relationOf(table, rows)}`);
}

/** For `doUpdateSet`: these columns take the values of the row that could not be inserted. */
export const incoming = <Column extends string>(...columns: Column[]) =>
  Object.fromEntries(columns.map(column => [column, sql.ref(`excluded.${column}`)])) as Record<
    Column,
    RawBuilder<never>
  >;

/** Like `in`, but with one parameter, and true to an empty list. */
export const isAnyOf = (column: string, values: readonly (string | number)[]) =>
  sql<SqlBool>`${sql.ref(column)} = any(${values})`;
