import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

const listFields = (table: PgTable) =>
  Object.entries(getTableColumns(table)).flatMap(([field, column]) =>
    column.generatedIdentity ? [] : field
  );

const listNames = (table: PgTable) =>
  sql.raw(
    listFields(table)
      .map((field) => `"${toSnakeCase(field)}"`)
      .join(", ")
  );

/**
 * Selects rows shaped like the table's, with null for a field that is left out. They travel as one JSON value,
 * which is several times faster than a parameter for each cell and has no limit on their number.
 */
export function selectRows<Table extends PgTable>(table: Table, rows: Partial<Table["$inferInsert"]>[]) {
  const columns = listFields(table).map((field) => [field, toSnakeCase(field)] as const);
  const named = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(([field, name]) => [name, row[field]]))
  );
  return sql`select ${listNames(table)}
    from jsonb_populate_recordset(null::${table}, ${JSON.stringify(named)}::text::jsonb)`;
}

/** The statement that inserts them in order. Only an identity column gets its default. */
export const insertRows = <Table extends PgTable>(table: Table, rows: Table["$inferInsert"][]) =>
  sql`insert into ${table} (${listNames(table)}) ${selectRows(table, rows)}`;
