import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createSocialAuthRouter(_context: ServiceContext): Router {
  return Router();
}
