import { createHmac } from 'node:crypto';

import type { ServiceContext } from '../context';

/** Keyed, because a plain hash of a short code or of an address can be reversed by enumeration. */
export function computeDigest({ config }: ServiceContext, value: string): string {
  // The prefix keeps a digest from being the signature of a token.
  return createHmac('sha256', config.JWT_SECRET).update(`digest:${value}`).digest('base64url');
}
