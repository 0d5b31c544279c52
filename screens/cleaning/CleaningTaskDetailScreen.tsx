import upperFirst from 'lodash/upperFirst';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import StackHeader from '../../components/StackHeader';
import { useTaskHistory } from '../../hooks/cleaning/useCleaningPlan';
import { useRowsWithDeleted } from '../../hooks/useRows';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import { formatDatePattern, formatLongDate } from '../../utils/dateLabels';
import RefusedOperationBanner from '../records/RefusedOperationBanner';
import ItemRowContent from './ItemRowContent';
import ScheduleBanner from './ScheduleBanner';
import TaskActions from './TaskActions';
import TaskInstructions from './TaskInstructions';

export default function CleaningTaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'CleaningTaskDetail'>) {
  const { taskId } = route.params;
  const task = useRowsWithDeleted('cleaningTasks').find(({ id }) => id === taskId);
  const { items, loadNextPage, ...status } = useTaskHistory(taskId);
  const isInPlan = task?.deletedAt === null;
  const canEdit = useIsManager() && isInPlan;

  return (
    <ListScreen
      header={<StackHeader title={task?.name ?? 'Tâche'} subtitle={task?.zone} />}
      footer={
        canEdit && (
          <Button
            label="Modifier la tâche"
            icon={Pencil}
            onPress={() => navigation.navigate('CleaningTaskForm', { taskId })}
          />
        )
      }
      items={items}
      getKey={item => item.id}
      getSectionTitle={item => upperFirst(formatDatePattern(item.dueDate, 'MMMM yyyy'))}
      renderRow={item => (
        <ItemRowContent
          item={item}
          title={upperFirst(formatLongDate(item.dueDate))}
          onPress={() => navigation.navigate('CleaningRecordDetail', { recordId: item.id })}
        />
      )}
      onEndReached={loadNextPage}
      refresh={usePullToRefresh()}
      placeholder={
        <LoadBoundary status={status}>
          <EmptyState
            icon={History}
            tone="neutral"
            title="Aucun historique"
            message={
              isInPlan
                ? 'Les nettoyages faits ou manqués de cette tâche apparaîtront ici.'
                : 'Cette tâche n’a jamais été faite ni manquée.'
            }
          />
        </LoadBoundary>
      }
    >
      <RefusedOperationBanner table="cleaningTasks" recordId={taskId} />
      {isInPlan ? (
        <ScheduleBanner task={task} />
      ) : (
        <Banner tone="neutral" icon={FileX} message="Cette tâche a été supprimée du plan." />
      )}
      <TaskInstructions taskId={taskId} />
      {canEdit && <TaskActions task={task} />}
    </ListScreen>
  );
}
