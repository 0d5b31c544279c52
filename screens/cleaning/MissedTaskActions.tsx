import { View } from 'react-native';
import ErrorState from '../../components/ErrorState';
import { useCleaningItem } from '../../hooks/cleaning/useCleaningPlan';
import { useIsManager } from '../../hooks/useUsers';
import type { Anomaly } from '../../services/api/types';
import { isUndoneMiss } from '../../services/selectors/cleaningResults';
import ClosurePrompt from './ClosurePrompt';
import LateTaskButton from './LateTaskButton';

/** The ways to catch up on the missed task of a cleaning anomaly. It renders nothing once the task is done. */
export default function MissedTaskActions({ anomaly }: { anomaly: Anomaly }) {
  const { item, error, refetch } = useCleaningItem(anomaly.sourceId);
  const isManager = useIsManager();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (anomaly.status !== 'open' || !item || !isUndoneMiss(item)) {
    return null;
  }
  return (
    <View className="gap-2">
      <LateTaskButton item={item} variant="secondary" />
      {isManager && <ClosurePrompt date={item.dueDate} />}
    </View>
  );
}
