// A backup is gzipped JSON lines: a header, batches of rows, and an ending that counts them.
import * as z from "zod";

export const FORMAT = "pickleball-organizer-backup";

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.string(),
  createdAt: z.iso.datetime(),
  /** The migrations that had been applied, each by the time at which it was written. */
  migrations: z.array(z.number()).min(1)
});

/** A row is in PostgreSQL's own text form, which keeps every value exactly. */
export const entrySchema = z.union([
  z.object({ table: z.string(), rows: z.array(z.string()) }),
  z.object({ rowCount: z.number() })
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupEntry = z.infer<typeof entrySchema>;
