import { sql } from "drizzle-orm";
import type { MigrationMeta } from "drizzle-orm/migrator";

import type { Db } from "../database/types.ts";
import { SetupError } from "../settings.ts";
import type { Backup } from "./readBackup.ts";
import { listMigrations, listTables, prepareForCopying, refuseNewerDatabase, queryRows } from "./schema.ts";

async function runAll(tx: Db, statements: string[]) {
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

const migrate = (tx: Db, migrations: MigrationMeta[]) =>
  runAll(
    tx,
    migrations.flatMap((each) => each.sql)
  );

export async function describeContents(db: Db) {
  const [found] = await queryRows<{ accounts: string; sessions: string; venues: string }>(
    db,
    sql`select (select count(*) from profiles)::text as accounts, (select count(*) from sessions)::text as sessions,
          (select count(*) from venues)::text as venues`
  );
  return Object.entries(found ?? {})
    .map(
      ([things, count]) =>
        `${Number(count).toLocaleString("en-US")} ${count === "1" ? things.slice(0, -1) : things}`
    )
    .join(", ");
}

async function refuseOverwriting(tx: Db, tables: string[]) {
  const probes = tables.map((table) => sql`(select 1 from ${sql.identifier(table)} limit 1)`);
  if ((await queryRows(tx, sql.join(probes, sql` union all `))).length > 0)
    throw new SetupError(
      `The database already holds data (${await describeContents(tx)}). Add --replace to erase it.`
    );
}

/** Foreign keys are checked once at the end, so that tables load in any order, and faster. */
async function loadRows(tx: Db, tables: string[], batches: Backup["batches"]) {
  const keys = await queryRows<{ remove: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and conrelid::regclass::text in ${tables}`
  );
  await runAll(
    tx,
    keys.map(({ remove }) => remove)
  );
  let refusal: unknown;
  for await (const { table, rows } of batches) {
    // Damage can garble a row long before the checksum is reached. Reading on lets it be named as the cause.
    if (refusal) continue;
    const name = sql.identifier(table);
    // "offset 0" has each row parsed once, not once for each column.
    await tx
      .execute(
        sql`
      insert into ${name} overriding system value select (whole_row).* from (
        select text::${name} as whole_row from json_array_elements_text(${JSON.stringify(rows)}::text::json) as text offset 0
      ) as parsed`
      )
      .catch((error: unknown) => (refusal = error));
  }
  if (refusal) throw refusal;
  await runAll(
    tx,
    keys.map(({ add }) => add)
  );
}

async function resumeCounters(tx: Db, tables: string[]) {
  const counters = await queryRows<{ resume: string }>(
    tx,
    sql`select format('select setval(%L, max(%I)) from %s', counter, attname, attrelid::regclass) as resume
        from (
          select attname, attrelid, pg_get_serial_sequence(attrelid::regclass::text, attname) as counter
          from pg_attribute where attrelid::regclass::text in ${tables} and attnum > 0 and not attisdropped offset 0
        ) as columns where counter is not null`
  );
  await runAll(
    tx,
    counters.map(({ resume }) => resume)
  );
}

/**
 * One transaction: the tables are made again as they stood at the backup, filled, and migrated from there.
 * Whatever fails, the database is left as it was.
 */
export function restoreBackup(db: Db, { header, batches }: Backup, mayReplace: boolean) {
  const [migrations, madeAt] = [listMigrations(), header.migrations.length];
  const [tables, tablesThen] = [listTables(migrations.length), listTables(madeAt)];
  const allTables = sql.join(
    tables.map((table) => sql.identifier(table)),
    sql`, `
  );
  return db.transaction(async (tx) => {
    await prepareForCopying(tx);
    await refuseNewerDatabase(tx);
    await tx.execute(sql`lock table ${allTables}`);
    if (!mayReplace) await refuseOverwriting(tx, tables);
    await tx.execute(sql`drop table ${allTables}`);
    await migrate(tx, migrations.slice(0, madeAt));
    await loadRows(tx, tablesThen, batches);
    await resumeCounters(tx, tablesThen);
    await migrate(tx, migrations.slice(madeAt));
    await tx.execute(sql`analyze ${allTables}`);
  });
}
