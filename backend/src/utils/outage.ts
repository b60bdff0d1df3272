import { DrizzleQueryError } from 'drizzle-orm';

/** Node's network errors, then PostgreSQL's: connection lost, too many, shutting down or starting. */
const OUTAGE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|08[0-9]{3}|53300|57P0\d)$/;
/** The pg driver gives its own errors no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|Client .* not queryable|timeout exceeded when trying)/;

/** Whether a request failed because the database is away, and is worth sending again. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isDatabaseOutage(error.cause);
  const { code = '', message = '' } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
