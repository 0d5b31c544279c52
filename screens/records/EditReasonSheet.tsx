import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/form/FormTextField';
import Sheet from '../../components/Sheet';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';

const COMMON_REASON = 'Erreur de saisie';

interface EditReasonSheetProps {
  isDeletion: boolean;
  errorMessage: string | null;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

export default function EditReasonSheet({
  isDeletion,
  errorMessage,
  onConfirm,
  onClose,
}: EditReasonSheetProps) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Sheet
      title={isDeletion ? 'Motif de la suppression' : 'Motif de la modification'}
      subtitle="La saisie d’origine reste dans l’historique."
      onClose={onClose}
      confirmClose={formState.isDirty ? confirmDiscard : undefined}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={isDeletion ? 'Supprimer pour ce motif' : 'Modifier pour ce motif'}
            variant={isDeletion ? 'dangerSecondary' : 'secondary'}
            onPress={handleSubmit(({ reason }) => onConfirm(reason.trim()))}
          />
        </>
      }
    >
      <Button
        label={COMMON_REASON}
        variant={isDeletion ? 'danger' : 'primary'}
        onPress={() => onConfirm(COMMON_REASON)}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Autre motif"
        requiredMessage="Indiquez un motif."
        multiline
      />
    </Sheet>
  );
}
