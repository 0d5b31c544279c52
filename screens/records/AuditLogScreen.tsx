import upperFirst from 'lodash/upperFirst';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import type { Choice } from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import type { AuditAction } from '../../domain/enums';
import { getWallClock } from '../../domain/wallClock';
import { useAuditLog } from '../../hooks/records/useAuditEvents';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { formatLongDate } from '../../utils/dateLabels';
import AuditLogRow from './AuditLogRow';

const ACTION_CHOICES: Choice<AuditAction | null>[] = [
  { value: null, label: 'Tout' },
  { value: 'edit', label: 'Modifications' },
  { value: 'delete', label: 'Suppressions' },
];

export default function AuditLogScreen() {
  const timeZone = useTimeZone();
  const today = useToday();
  const [action, setAction] = useState<AuditAction | null>(null);
  const { events, loadNextPage, ...status } = useAuditLog(action);
  return (
    <ListScreen
      header={
        <StackHeader title="Journal des modifications" subtitle="Personne ne peut le modifier" />
      }
      items={events}
      getKey={event => event.id}
      getSectionTitle={event =>
        upperFirst(formatLongDate(getWallClock(event.at, timeZone).date, today))
      }
      renderRow={event => <AuditLogRow event={event} />}
      onEndReached={loadNextPage}
      refresh={usePullToRefresh()}
      placeholder={
        <LoadBoundary status={status}>
          <EmptyState
            icon={History}
            title={action === 'delete' ? 'Aucune suppression' : 'Aucune modification'}
            message="Chacune apparaîtra ici, avec son auteur et son motif."
          />
        </LoadBoundary>
      }
    >
      <SegmentedControl
        label="Type de modification"
        choices={ACTION_CHOICES}
        value={action}
        onChange={setAction}
      />
    </ListScreen>
  );
}
