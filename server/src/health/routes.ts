import { Router } from 'express';

import type { ServiceContext } from '../context';
import { HttpError } from '../http/errors';

export function createHealthRouter({ pool }: ServiceContext): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch(() => {
      throw new HttpError(503, 'database_unavailable', 'The database does not answer.');
    });
    response.json({ status: 'ok' });
  });
}
