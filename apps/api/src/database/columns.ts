import { customType } from "drizzle-orm/pg-core";

/** A time, read and written as the ISO 8601 text that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString()
});
