import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { getDecimalError, parseValidDecimal, type DecimalRange } from '../../utils/decimalInput';
import DecimalField from '../DecimalField';
import type { FormTextFieldProps } from './FormTextField';

interface FormDecimalFieldProps<Values extends FieldValues> extends Omit<
  FormTextFieldProps<Values>,
  'getError' | 'requiredMessage'
> {
  range: DecimalRange;
  /** Returns the French error for a value within range, or null. */
  getError?: (value: number, values: Values) => string | null;
  /** The field whose getError reads this one. It is validated again when this one changes. */
  dependentName?: FieldPath<Values>;
}

/** Keeps the typed text in the form. Convert it with parseDecimal or parseValidDecimal. */
export default function FormDecimalField<Values extends FieldValues>({
  control,
  name,
  getError,
  dependentName,
  ...props
}: FormDecimalFieldProps<Values>) {
  function validateText(text: string, values: Values): string | true {
    if (props.isOptional && text.trim() === '') {
      return true;
    }
    return (
      getDecimalError(text, props.range) ?? getError?.(parseValidDecimal(text), values) ?? true
    );
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateText, deps: dependentName },
  });
  return (
    <DecimalField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
