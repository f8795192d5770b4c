import type { MatchFieldError } from '@nearpost/domain';

import { InvalidFieldError } from '../http/errors';

export function assertNoFieldError(error: MatchFieldError | null): void {
  if (error) throw new InvalidFieldError(error.field, error.message);
}
