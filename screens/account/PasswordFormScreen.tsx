import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import FormPasswordField from '../../components/form/FormPasswordField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { useAccountCommands } from '../../hooks/settings/useAccount';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';

export default function PasswordFormScreen() {
  const { changePassword } = useAccountCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useFormSubmit(form, async values => {
    await changePassword(values);
    closeWithSuccess('Mot de passe modifié');
  });

  return (
    <Screen
      header={<StackHeader isForm title="Changer de mot de passe" />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <AppText color="muted">Vos autres appareils seront déconnectés.</AppText>
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label="Mot de passe actuel"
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
