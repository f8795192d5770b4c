import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Values extends FieldValues, Output> = Omit<
  InputProps,
  'value' | 'onChangeText' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  hint?: string;
};

/** A labelled text input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={inputProps.label} hint={hint} error={error?.message} className={className}>
      <Input
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
