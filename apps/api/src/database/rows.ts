import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

/**
 * Selects rows shaped like the table's, with null for a field that is left out. They travel as one JSON value,
 * which is several times faster than a parameter for each cell and has no limit on their number.
 */
export function selectRows<Table extends PgTable>(table: Table, rows: Partial<Table["$inferInsert"]>[]) {
  const columns = Object.keys(getTableColumns(table)).map((field) => [field, toSnakeCase(field)] as const);
  const named = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(([field, name]) => [name, row[field]]))
  );
  const names = sql.raw(columns.map(([, name]) => `"${name}"`).join(", "));
  return sql`select ${names} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(named)}::text::jsonb)`;
}
