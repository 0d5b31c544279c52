import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../domain/limits';
import SuggestionChips from '../SuggestionChips';
import TextField, { type TextFieldProps } from '../TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  requiredMessage?: string;
  /** Returns the French error for a non-blank text, or null. */
  getError?: (text: string, values: Values) => string | null;
  /** Returns the one-tap texts shown under the field. */
  getSuggestions?: (text: string) => readonly string[];
}

/** A text field that is required unless isOptional. Text over maxLength gets an error and is not cut. */
export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage = 'Ce champ est obligatoire.',
  getError,
  getSuggestions,
  maxLength,
  ...props
}: FormTextFieldProps<Values>) {
  const lengthLimit = maxLength ?? (props.multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH);

  function validateText(text: string, values: Values): string | true {
    if (text.trim() === '') {
      return props.isOptional ? true : requiredMessage;
    }
    if (text.length > lengthLimit) {
      return `${lengthLimit} caractères au maximum (${text.length} saisis).`;
    }
    return getError?.(text, values) ?? true;
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <>
      <TextField
        {...props}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
      />
      {getSuggestions && (
        <SuggestionChips suggestions={getSuggestions(field.value)} onSelect={field.onChange} />
      )}
    </>
  );
}
