import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits';
import IconButton from '../IconButton';
import FormTextField, { type FormTextFieldProps } from './FormTextField';

const LENGTH_RULE = `${MIN_PASSWORD_LENGTH} caractères au minimum.`;

interface FormPasswordFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  isNewPassword?: boolean;
}

export default function FormPasswordField<Values extends FieldValues>({
  isNewPassword,
  ...props
}: FormPasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      maxLength={MAX_PASSWORD_LENGTH}
      requiredMessage={
        isNewPassword ? 'Choisissez un mot de passe.' : 'Saisissez votre mot de passe.'
      }
      hint={isNewPassword ? LENGTH_RULE : undefined}
      getError={text =>
        isNewPassword && [...text].length < MIN_PASSWORD_LENGTH ? LENGTH_RULE : null
      }
      trailing={
        <IconButton
          isFlat
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Masquer les caractères' : 'Afficher les caractères'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
