import Plus from 'lucide-react-native/icons/plus';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { startDoubleTapGuard } from '../../components/DoubleTapGuardHost';
import FormTextField from '../../components/form/FormTextField';
import SuggestionChips from '../../components/SuggestionChips';
import type { CorrectiveActionInput } from '../../hooks/anomalies/useAnomalyCommands';
import { useFormDraft } from '../../hooks/form/useFormDraft';
import PhotoField from '../photos/PhotoField';
import ActionTypeField from './ActionTypeField';
import { appendPhrase, listActionPhrases, type ActionSubject } from './correctiveActionChoices';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CorrectiveActionFieldsProps {
  form: UseFormReturn<CorrectiveActionInput>;
  subject: ActionSubject;
  /** Identifies the form's content when it is restored after a photo capture. */
  draftKey: string;
}

export default function CorrectiveActionFields({
  form,
  subject,
  draftKey,
}: CorrectiveActionFieldsProps) {
  const { control, setValue } = form;
  const [type, description, photoKey] = useWatch({
    control,
    name: ['type', 'description', 'photoKey'],
  });
  const draft = useFormDraft(draftKey, form);

  function addPhrase(phrase: string): void {
    setValue('description', appendPhrase(description, phrase), CHANGE_OPTIONS);
    startDoubleTapGuard();
  }

  return (
    <>
      <ActionTypeField value={type} onChange={value => setValue('type', value, CHANGE_OPTIONS)} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        requiredMessage="Décrivez l’action ou touchez une suggestion."
        multiline
      />
      <SuggestionChips
        icon={Plus}
        suggestions={listActionPhrases(subject, type).filter(
          phrase => !description.includes(phrase),
        )}
        onSelect={addPhrase}
      />
      <PhotoField
        photoKey={photoKey}
        draft={draft}
        onChange={value => setValue('photoKey', value, CHANGE_OPTIONS)}
      />
    </>
  );
}
