import { Router } from 'express';

import type { ServiceContext } from '../context';

export function createChatRouter(_context: ServiceContext): Router {
  return Router();
}
