import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useCleaningTaskCommands } from '../../hooks/cleaning/useCleaningTasks';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useCommand } from '../../hooks/useCommand';
import { useDevice } from '../../hooks/useServices';
import type { CleaningTask } from '../../services/api/types';

export default function TaskActions({ task }: { task: CleaningTask }) {
  const { dialogs } = useDevice();
  const { editTasks, deleteTask } = useCleaningTaskCommands();
  const { showSuccess, closeWithSuccess } = useSaveFeedback();

  const toggleCommand = useCommand(async () => {
    await editTasks([task], { active: !task.active });
    showSuccess(task.active ? 'Tâche mise en pause' : 'Tâche reprise');
  });
  const deleteCommand = useCommand(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Supprimer cette tâche ?',
      message: 'Elle sera retirée du plan. Ses saisies passées sont conservées.',
      confirmLabel: 'Supprimer',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTask(task);
      closeWithSuccess('Tâche supprimée');
    }
  });

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={task.active ? 'Mettre en pause' : 'Reprendre'}
          icon={task.active ? Pause : Play}
          variant="secondary"
          isCompact
          className="grow"
          onPress={toggleCommand.runCommand}
        />
        <Button
          label="Supprimer"
          icon={Trash}
          variant="dangerSecondary"
          isCompact
          className="grow"
          onPress={deleteCommand.runCommand}
        />
      </View>
      <ErrorBanner message={toggleCommand.errorMessage ?? deleteCommand.errorMessage} />
    </>
  );
}
