import { shippedPath } from "../paths.ts";

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
export const MIGRATIONS = { migrationsFolder: shippedPath("apps/api/migrations") };
