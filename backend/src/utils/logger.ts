import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

/**
 * Keeps only what locates a fault. Libraries hang their input on errors (a query's parameters, a
 * failing row, a request's body), and that can be a sign-in code, a token or someone's message.
 */
function describeError(error: unknown): LoggedError {
  if (typeof error !== 'object' || error === null) return { type: typeof error, message: '' };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return {
    type: name,
    message: error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : message,
    code,
    stack: stack?.slice(stack.indexOf(message) + message.length).trim(),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** One JSON object a line. Log an error as `log.error({ err }, 'What failed')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, error: describeError },
    },
    destination,
  );
}
