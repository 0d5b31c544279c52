import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import type { Instant } from '../../domain/businessDay';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import RecordTimeField from '../records/RecordTimeField';

export interface CoolingTimeRules {
  /** Completes the labels « Date » and « Heure ». */
  labelSuffix: string;
  getError?: (instant: Instant) => string | null;
}

interface CoolingTimeSheetProps extends CoolingTimeRules {
  initialInstant: Instant;
  onConfirm: (instant: Instant) => void;
  onClose: () => void;
}

export default function CoolingTimeSheet({
  initialInstant,
  onConfirm,
  onClose,
  ...rules
}: CoolingTimeSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { instant: initialInstant },
  });
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Sheet
      title={`Heure ${rules.labelSuffix}`}
      onClose={onClose}
      confirmClose={formState.isDirty ? confirmDiscard : undefined}
      footer={
        <Button label="Appliquer" onPress={handleSubmit(({ instant }) => onConfirm(instant))} />
      }
    >
      <RecordTimeField control={control} name="instant" {...rules} />
    </Sheet>
  );
}
