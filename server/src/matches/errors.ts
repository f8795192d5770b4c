import { RuleViolationError } from '@nearpost/domain';

/** For a client-generated id that identifies something other than an earlier attempt of the same request. */
export function createIdInUseError(): RuleViolationError {
  return new RuleViolationError('id_in_use', 'This couldn’t be saved. Start again.');
}
