import { useForm } from 'react-hook-form';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { useAnomaly } from '../../hooks/anomalies/useAnomalies';
import {
  useAnomalyCommands,
  type CorrectiveActionInput,
} from '../../hooks/anomalies/useAnomalyCommands';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { CorrectiveAction } from '../../services/api/types';
import { getActionSubject } from './correctiveActionChoices';
import CorrectiveActionFields from './CorrectiveActionFields';

interface CorrectiveActionEditFormProps {
  action: CorrectiveAction;
  editReason: string;
}

export default function CorrectiveActionEditForm({
  action,
  editReason,
}: CorrectiveActionEditFormProps) {
  const { closeWithSuccess } = useSaveFeedback();
  const { editAction } = useAnomalyCommands();
  const { anomaly } = useAnomaly(action.anomalyId);
  const { type, description, photoKey } = action;
  const form = useForm<CorrectiveActionInput>({ defaultValues: { type, description, photoKey } });

  const submission = useFormSubmit(form, async values => {
    await editAction(action, { ...values, description: values.description.trim() }, editReason);
    closeWithSuccess('Action corrective modifiée');
  });

  return (
    <Screen
      header={<StackHeader isForm title="Modifier l’action" subtitle={`Motif : ${editReason}`} />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <CorrectiveActionFields
        form={form}
        subject={getActionSubject(action.anomalyId, anomaly)}
        draftKey={`correctiveAction/${action.id}`}
      />
    </Screen>
  );
}
