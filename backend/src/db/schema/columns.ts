import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz`, read and written as milliseconds since 1970, which is what the rules take. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (ms) => new Date(ms).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});
