import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createPasswordsRouter(_context: ServiceContext): Router {
  return Router();
}
