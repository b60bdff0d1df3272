import { LIMITS } from '@turnout/shared';
import type { ErrorRequestHandler } from 'express';
import { Refusal } from '../utils/errors';
import type { Logger } from '../utils/logger';
import { isDatabaseOutage } from '../utils/outage';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseOutage(error)) {
    return new Refusal(
      503,
      'unavailable',
      'The database cannot be reached. Try again in a moment.',
    );
  }
  // Express and its body parser put a status on what they refuse.
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new Refusal(
      413,
      'too_large',
      `A request may hold at most ${LIMITS.jsonBodyBytes / 1000} kB`,
    );
  }
  if (status === 404) return new Refusal(404, 'not_found', 'This page was not found');
  return status < 500
    ? new Refusal(400, 'bad_input', 'The request has a malformed address or JSON body')
    : new Refusal(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fields } = refusalFor(error);
    if (status >= 500) log.error({ err: error }, 'A request failed');
    response.status(status).json({ error: { code, message, fields } });
  };
}
