import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createHealthRouter({ pool }: ServiceContext): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
