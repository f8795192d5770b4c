import type { Request } from 'express';

import type { ServiceContext } from '../context';
import { UnauthenticatedError } from '../http/errors';
import { hasSession } from './queries';
import { type Identity, verifyAccessToken } from './tokens';

/** Checks the session row as well as the signature, so that ending a session takes effect at once. */
export async function authenticateToken(context: ServiceContext, accessToken: string): Promise<Identity> {
  const identity = await verifyAccessToken(context, accessToken);
  if (!(await hasSession(context.pool, identity.sessionId))) throw new UnauthenticatedError();
  return identity;
}

export async function authenticateRequest(
  context: ServiceContext,
  request: Pick<Request, 'headers'>,
): Promise<Identity> {
  const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!accessToken) throw new UnauthenticatedError();
  return authenticateToken(context, accessToken);
}
