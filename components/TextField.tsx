import Field, { type FieldProps } from './Field';
import InputBox, { type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps;

export default function TextField({
  label,
  isOptional,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
