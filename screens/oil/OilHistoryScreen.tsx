import Droplet from 'lucide-react-native/icons/droplet';
import { useMemo, useState } from 'react';
import type { Choice } from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import type { OilLogType } from '../../domain/enums';
import { sortOilLogs } from '../../domain/oil';
import { useDayTitles } from '../../hooks/useDayTitles';
import { usePagedHistory } from '../../hooks/useHistory';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { OilLog } from '../../services/api/types';
import OilLogRow from './OilLogRow';

type TypeFilter = OilLogType | 'all';

const TYPE_CHOICES: Choice<TypeFilter>[] = [
  { value: 'all', label: 'Tout' },
  { value: 'check', label: 'Contrôles' },
  { value: 'change', label: 'Changements' },
];

const EMPTY_TITLES: Record<TypeFilter, string> = {
  all: 'Aucune saisie',
  check: 'Aucun contrôle',
  change: 'Aucun changement',
};

export default function OilHistoryScreen() {
  const formatDayTitle = useDayTitles();
  const [type, setType] = useState<TypeFilter>('all');
  const filter = useMemo(
    () => ({ key: type, isMatch: (log: OilLog) => type === 'all' || log.type === type }),
    [type],
  );
  const history = usePagedHistory('oilLogs', filter);
  const logs = useMemo(() => sortOilLogs(history.rows).reverse(), [history.rows]);
  return (
    <ListScreen
      header={<StackHeader title="Historique des huiles" />}
      refresh={usePullToRefresh()}
      items={logs}
      getKey={log => log.id}
      getSectionTitle={log => formatDayTitle(log.loggedAt)}
      renderRow={log => <OilLogRow log={log} hasFryerName />}
      onEndReached={history.loadNextPage}
      placeholder={
        <LoadBoundary status={history}>
          <EmptyState
            icon={Droplet}
            tone="warning"
            title={EMPTY_TITLES[type]}
            message="Ce que vous enregistrez dans l’onglet Huiles apparaît ici."
          />
        </LoadBoundary>
      }
    >
      <SegmentedControl
        label="Type de saisie"
        choices={TYPE_CHOICES}
        value={type}
        onChange={setType}
      />
    </ListScreen>
  );
}
