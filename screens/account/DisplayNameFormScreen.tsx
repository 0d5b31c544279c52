import { useForm } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useTeamCommands } from '../../hooks/settings/useTeam';
import { useCurrentUser } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';

export default function DisplayNameFormScreen({ navigation }: ScreenProps<'DisplayNameForm'>) {
  const user = useCurrentUser();
  const { editMember } = useTeamCommands();
  const { showSuccess } = useSaveFeedback();
  const form = useForm({ defaultValues: { displayName: user.displayName } });
  const submission = useFormSubmit(form, async values => {
    const displayName = values.displayName.trim();
    if (displayName !== user.displayName) {
      await editMember(user, { displayName });
      showSuccess('Nom enregistré');
    }
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader isForm title="Changer de nom" />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Votre nom"
        hint="Il figure sur toutes vos saisies, y compris les anciennes."
        requiredMessage="Saisissez votre nom."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}
