import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/api/errors';

import { showErrorToast } from './toasts';

/** Shows the server's field errors under their fields, and any other error as a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fields = error instanceof ApiError ? error.fields : {};
  const fieldErrors = Object.entries(fields).filter(([name]) => name in form.getValues());

  for (const [name, message] of fieldErrors) form.setError(name as Path<Values>, { message });
  if (fieldErrors.length === 0) showErrorToast(getErrorMessage(error));
}
