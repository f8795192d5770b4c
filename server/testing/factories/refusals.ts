import type { Response } from 'supertest';

/** Returns the status and error code of a refused request, such as "409 match_full". */
export function describeRefusal({ status, body }: Response) {
  return `${status} ${body.error?.code}`;
}
