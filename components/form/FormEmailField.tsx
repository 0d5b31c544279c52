import type { FieldValues } from 'react-hook-form';
import { MAX_EMAIL_LENGTH } from '../../domain/limits';
import FormTextField, { type FormTextFieldProps } from './FormTextField';

const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,]+\.[^\s@,.]{2,}$/;

export default function FormEmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  return (
    <FormTextField
      label="Adresse e-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      maxLength={MAX_EMAIL_LENGTH}
      requiredMessage="Saisissez votre adresse e-mail."
      getError={text =>
        EMAIL_PATTERN.test(text.trim()) ? null : 'Saisissez une adresse de la forme nom@exemple.fr.'
      }
      {...props}
    />
  );
}
