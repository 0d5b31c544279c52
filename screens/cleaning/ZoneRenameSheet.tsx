import partition from 'lodash/partition';
import { useForm } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useCleaningTaskCommands, useCleaningTasks } from '../../hooks/cleaning/useCleaningTasks';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { resolveZoneName } from './zones';

interface ZoneRenameSheetProps {
  zone: string;
  onClose: () => void;
}

export default function ZoneRenameSheet({ zone, onClose }: ZoneRenameSheetProps) {
  const [zoneTasks, otherTasks] = partition(useCleaningTasks(), task => task.zone === zone);
  const { editTasks } = useCleaningTaskCommands();
  const { showSuccess } = useSaveFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({ defaultValues: { name: zone } });
  const newZone = resolveZoneName(form.watch('name'), otherTasks);
  const isMerge = otherTasks.some(task => task.zone === newZone);

  const submission = useFormSubmit(form, async () => {
    if (newZone !== zone) {
      await editTasks(zoneTasks, { zone: newZone });
      showSuccess('Zone renommée');
    }
    onClose();
  });

  return (
    <Sheet
      title="Renommer la zone"
      subtitle="Les saisies passées gardent l’ancien nom."
      onClose={onClose}
      confirmClose={form.formState.isDirty ? confirmDiscard : undefined}
      footer={<SubmitButton label="Renommer" submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Nom de la zone"
        requiredMessage="Donnez un nom à cette zone."
        hint={isMerge ? 'Cette zone existe déjà : les deux seront réunies.' : undefined}
      />
    </Sheet>
  );
}
