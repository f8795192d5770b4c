import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createImagesRouter(_context: ServiceContext): Router {
  return Router();
}
