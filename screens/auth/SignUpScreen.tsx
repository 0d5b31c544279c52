import { useState } from 'react';
import { useForm } from 'react-hook-form';
import FormEmailField from '../../components/form/FormEmailField';
import FormPasswordField from '../../components/form/FormPasswordField';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { INVITE_CODE_LENGTH } from '../../domain/limits';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useAppServices } from '../../hooks/useServices';
import { getCodeError } from './codeInput';

const MODE_CHOICES = [
  { value: false, label: 'Créer ma cuisine' },
  { value: true, label: 'J’ai un code' },
];

export default function SignUpScreen() {
  const { session } = useAppServices();
  const [isJoining, setIsJoining] = useState(false);
  const form = useForm({
    defaultValues: {
      establishmentName: '',
      inviteCode: '',
      displayName: '',
      email: '',
      password: '',
    },
  });
  const { control, setFocus } = form;
  const submission = useFormSubmit(form, ({ establishmentName, inviteCode, ...account }) =>
    session.signUp(isJoining ? { ...account, inviteCode } : { ...account, establishmentName }),
  );

  function selectMode(isJoiningSelected: boolean): void {
    // The error of the field that disappears could no longer be corrected.
    form.clearErrors(isJoiningSelected ? 'establishmentName' : 'inviteCode');
    setIsJoining(isJoiningSelected);
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Créer un compte"
          subtitle={isJoining ? 'Vous rejoignez une équipe' : 'Vous serez responsable'}
        />
      }
      footer={
        <SubmitButton
          label={isJoining ? 'Rejoindre l’équipe' : 'Créer l’établissement'}
          submission={submission}
        />
      }
    >
      <SegmentedControl
        label="Type de compte"
        choices={MODE_CHOICES}
        value={isJoining}
        onChange={selectMode}
      />
      {isJoining ? (
        <FormTextField
          key="inviteCode"
          control={control}
          name="inviteCode"
          label="Code d’invitation"
          hint="Votre responsable le trouve dans Réglages, puis Équipe."
          requiredMessage="Saisissez le code d’invitation."
          getError={text => getCodeError(text, INVITE_CODE_LENGTH)}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
      ) : (
        <FormTextField
          key="establishmentName"
          control={control}
          name="establishmentName"
          label="Nom de l’établissement"
          requiredMessage="Saisissez le nom de l’établissement."
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label="Votre nom"
        hint="Il figure sur chacune de vos saisies."
        requiredMessage="Saisissez votre nom."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormEmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Mot de passe"
        isNewPassword
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}
