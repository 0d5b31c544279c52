import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import type { CleaningTask } from '../../services/api/types';
import { formatRecurrence } from '../../utils/cleaningLabels';
import UnsentMark from '../records/UnsentMark';
import { formatDay } from './itemLabels';
import { useNextDueLabel } from './useNextDueLabel';

export default function PlanTaskRow({ task }: { task: CleaningTask }) {
  const navigation = useNavigation();
  const nextDueLabel = useNextDueLabel(task, formatDay);
  return (
    <ListRow
      title={task.name}
      subtitle={formatRecurrence(task)}
      onPress={() => navigation.navigate('CleaningTaskDetail', { taskId: task.id })}
    >
      {task.active ? (
        <AppText variant="caption" font="medium" color="primary">
          {`Prochaine échéance : ${nextDueLabel}`}
        </AppText>
      ) : (
        <Badge tone="neutral" icon={Pause} label="En pause" className="mt-1 self-start" />
      )}
      <UnsentMark table="cleaningTasks" rowId={task.id} />
    </ListRow>
  );
}
