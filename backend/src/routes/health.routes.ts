import type { RequestHandler } from 'express';
import type { Context } from '../services/context';
import { databaseAnswers } from '../services/health.service';

export function health(context: Context): RequestHandler {
  return async (_request, response) => {
    const up = await databaseAnswers(context);
    response.status(up ? 200 : 503).json({ status: up ? 'ok' : 'database_unavailable' });
  };
}
