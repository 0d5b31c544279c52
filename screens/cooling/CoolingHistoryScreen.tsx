import upperFirst from 'lodash/upperFirst';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import StackHeader from '../../components/StackHeader';
import { getBusinessDate } from '../../domain/businessDay';
import { useTimeZone } from '../../hooks/useEstablishment';
import { usePagedHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { formatRelativeDate } from '../../utils/dateLabels';
import { EQUIPMENT_ICONS } from '../equipment/equipmentKinds';
import CoolingCycleRow from './CoolingCycleRow';

export default function CoolingHistoryScreen() {
  const timeZone = useTimeZone();
  const today = useToday();
  const history = usePagedHistory('coolingCycles');
  return (
    <ListScreen
      header={<StackHeader title="Refroidissements" />}
      refresh={usePullToRefresh()}
      items={history.rows}
      getKey={cycle => cycle.id}
      getSectionTitle={cycle =>
        upperFirst(formatRelativeDate(getBusinessDate(cycle.startAt, timeZone), today))
      }
      renderRow={cycle => <CoolingCycleRow cycle={cycle} />}
      onEndReached={history.loadNextPage}
      placeholder={
        <LoadBoundary status={history}>
          <EmptyState
            icon={EQUIPMENT_ICONS.cooling_cell}
            tone="info"
            title="Aucun refroidissement"
            message="Lancez-en un depuis l’onglet Températures."
          />
        </LoadBoundary>
      }
    />
  );
}
