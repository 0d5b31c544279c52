import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import StackHeader from '../../components/StackHeader';
import { useDayTitles } from '../../hooks/useDayTitles';
import { usePagedHistory } from '../../hooks/useHistory';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { EQUIPMENT_ICONS } from '../equipment/equipmentKinds';
import CoolingCycleRow from './CoolingCycleRow';

export default function CoolingHistoryScreen() {
  const formatDayTitle = useDayTitles();
  const history = usePagedHistory('coolingCycles');
  return (
    <ListScreen
      header={<StackHeader title="Refroidissements" />}
      refresh={usePullToRefresh()}
      items={history.rows}
      getKey={cycle => cycle.id}
      getSectionTitle={cycle => formatDayTitle(cycle.startAt)}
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
