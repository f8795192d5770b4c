import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createRecordsRouter(_context: ServiceContext): Router {
  return Router();
}
