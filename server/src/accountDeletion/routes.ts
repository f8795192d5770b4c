import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createAccountDeletionRouter(_context: ServiceContext): Router {
  return Router();
}
