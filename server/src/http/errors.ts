export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Input that passes its schema but fails a check that only the server can make. */
export class InvalidFieldError extends HttpError {
  constructor(fieldPath: string, message: string) {
    super(400, 'invalid_input', message, { [fieldPath]: message });
  }
}

export class UnauthenticatedError extends HttpError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue.');
  }
}
