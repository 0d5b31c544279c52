import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import FormTextField from '../../components/form/FormTextField';
import Sheet from '../../components/Sheet';
import type { Instant } from '../../domain/businessDay';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import RecordTimeField from '../records/RecordTimeField';

export interface ReadingOptionValues {
  comment: string;
  takenAt: Instant | null;
}

interface ReadingOptionsSheetProps {
  initialValues: ReadingOptionValues;
  onConfirm: (values: ReadingOptionValues) => void;
  onClose: () => void;
}

export default function ReadingOptionsSheet({
  initialValues,
  onConfirm,
  onClose,
}: ReadingOptionsSheetProps) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: initialValues });
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Sheet
      title="Commentaire et heure"
      onClose={onClose}
      confirmClose={formState.isDirty ? confirmDiscard : undefined}
      footer={<Button label="Appliquer" onPress={handleSubmit(onConfirm)} />}
    >
      <FormTextField
        control={control}
        name="comment"
        label="Commentaire"
        placeholder="Dégivrage en cours, porte restée ouverte…"
        isOptional
        multiline
      />
      <RecordTimeField control={control} name="takenAt" />
    </Sheet>
  );
}
