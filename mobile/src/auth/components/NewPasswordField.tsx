import { MIN_PASSWORD_LENGTH } from '@nearpost/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PasswordField } from '@/components/ui/PasswordField';
import type { TextFieldProps } from '@/components/ui/TextField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      returnKeyType="go"
      {...props}
    />
  );
}
