/** An action that is refused. `message` is shown to the player; `code` is stable for programs. */
export abstract class DomainError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The current state does not allow the action. The API responds with 409. */
export class RuleViolationError extends DomainError {}

/** A client-generated id identifies something other than an earlier attempt of the same request. */
export class IdInUseError extends RuleViolationError {
  constructor(message = 'This couldn’t be saved. Start again.') {
    super('id_in_use', message);
  }
}

/** The user's role does not allow the action. The API responds with 403. */
export class ForbiddenError extends DomainError {}

/** The resource does not exist or is hidden from the user. The API responds with 404. */
export class NotFoundError extends DomainError {
  constructor(resourceName: string) {
    super('not_found', `This ${resourceName} is no longer available.`);
  }
}

export type ErrorBody = {
  error: {
    code: string;
    message: string;
    /** Validation messages by dotted field path. */
    fields?: Record<string, string>;
  };
};
