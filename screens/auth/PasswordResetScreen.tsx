import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormEmailField from '../../components/form/FormEmailField';
import FormPasswordField from '../../components/form/FormPasswordField';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { RESET_CODE_LENGTH } from '../../domain/credentials';
import { useResetMailRequest } from '../../hooks/settings/useAccount';
import { useCommand } from '../../hooks/useCommand';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useAppServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getCodeError } from './codeInput';

export default function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { session } = useAppServices();
  const requestResetMail = useResetMailRequest();
  const [mailResponse, setMailResponse] = useState<Schemas['ResetMailDto'] | null>(null);
  const form = useForm({ defaultValues: { email: route.params.email, code: '', newPassword: '' } });
  const submission = useFormSubmit(form, values => session.resetPassword(values));
  const mailRequest = useCommand(async () => {
    setMailResponse(null);
    if (await form.trigger('email')) {
      setMailResponse(await requestResetMail({ email: form.getValues('email') }));
    }
  });

  return (
    <Screen
      header={<StackHeader title="Mot de passe oublié" />}
      footer={<SubmitButton label="Changer le mot de passe" submission={submission} />}
    >
      <AppText color="muted">
        Demandez un code à votre responsable, ou recevez-le par e-mail.
      </AppText>
      <FormEmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <Button
        label="Recevoir un code par e-mail"
        variant="secondary"
        icon={Mail}
        isCompact
        isLoading={mailRequest.isPending}
        onPress={mailRequest.runCommand}
      />
      <ErrorBanner message={mailRequest.errorMessage} />
      {mailResponse?.isMailEnabled === true && (
        <Banner
          tone="success"
          icon={Mail}
          message="Si un compte existe à cette adresse, un code vient d’y être envoyé."
        />
      )}
      {mailResponse?.isMailEnabled === false && (
        <Banner
          tone="warning"
          icon={Mail}
          title="Ce serveur n’envoie pas d’e-mails."
          message="Un équipier demande son code à un responsable, et un responsable à l’administrateur du serveur."
        />
      )}
      <FormTextField
        control={form.control}
        name="code"
        label="Code à usage unique"
        requiredMessage="Saisissez le code reçu."
        getError={text => getCodeError(text, RESET_CODE_LENGTH)}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label="Nouveau mot de passe"
        isNewPassword
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}
