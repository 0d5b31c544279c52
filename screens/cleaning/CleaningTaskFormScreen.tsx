import FileX from 'lucide-react-native/icons/file-x';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useCleaningTask } from '../../hooks/cleaning/useCleaningTasks';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import ManagerOnlyScreen from '../settings/ManagerOnlyScreen';
import TaskForm from './TaskForm';

export default function CleaningTaskFormScreen({ route }: ScreenProps<'CleaningTaskForm'>) {
  const task = useCleaningTask(route.params?.taskId);
  const isManager = useIsManager();
  if (!isManager) {
    return <ManagerOnlyScreen title="Plan de nettoyage" />;
  }
  if (route.params && !task) {
    return (
      <Screen header={<StackHeader isForm title="Modifier la tâche" />}>
        <EmptyState
          icon={FileX}
          tone="neutral"
          title="Cette tâche a été supprimée"
          message="Elle a été retirée du plan depuis un autre téléphone."
        />
      </Screen>
    );
  }
  return <TaskForm task={task} />;
}
