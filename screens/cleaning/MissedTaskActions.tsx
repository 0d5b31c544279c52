import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Moon from 'lucide-react-native/icons/moon';
import Banner from '../../components/Banner';
import ErrorState from '../../components/ErrorState';
import { isDateInClosure } from '../../domain/calendar';
import { useCleaningItem } from '../../hooks/cleaning/useCleaningPlan';
import { useRows } from '../../hooks/useRows';
import { useIsManager } from '../../hooks/useUsers';
import type { Anomaly } from '../../services/api/types';
import { isUndoneMiss } from '../../services/selectors/cleaningResults';
import ClosureButton from './ClosureButton';
import LateTaskButton from './LateTaskButton';

/** Offers a late entry or a closure for the missed task of anomaly. It renders nothing once the task is done. */
export default function MissedTaskActions({ anomaly }: { anomaly: Anomaly }) {
  const { item, error, refetch } = useCleaningItem(anomaly.sourceId);
  const isManager = useIsManager();
  const kitchenClosures = useRows('closures').filter(closure => closure.equipmentId === null);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (anomaly.status !== 'open' || !item || !isUndoneMiss(item)) {
    return null;
  }
  if (kitchenClosures.some(closure => isDateInClosure(closure, item.dueDate))) {
    return (
      <Banner
        tone="info"
        icon={Moon}
        title="Fermeture déclarée."
        message="La synchronisation annule les anomalies de cette période qui n’ont pas d’action corrective."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title="La tâche peut encore être faite."
      message="Cela vaudra action corrective."
    >
      <LateTaskButton isCompact item={item} variant="secondary" />
      {isManager && <ClosureButton date={item.dueDate} />}
    </Banner>
  );
}
