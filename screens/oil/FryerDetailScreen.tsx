import Droplet from 'lucide-react-native/icons/droplet';
import { useMemo, useState } from 'react';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import PeriodSelector from '../../components/PeriodSelector';
import { getBusinessDayStart, getTrailingRange, type IsoDate } from '../../domain/businessDay';
import { sortOilLogs } from '../../domain/oil';
import { getOilStatistics } from '../../domain/oilStatistics';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useFryerLogs, useFryerState } from '../../hooks/oil/useFryers';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import type { OilLog } from '../../services/api/types';
import EquipmentHeader from '../equipment/EquipmentHeader';
import EquipmentStateBanner from '../equipment/EquipmentStateBanner';
import MissingEquipmentScreen from '../equipment/MissingEquipmentScreen';
import CurrentBathSection from './CurrentBathSection';
import FryerActions from './FryerActions';
import OilBathRow from './OilBathRow';
import OilChartCard from './OilChartCard';
import OilLogRow from './OilLogRow';

const DEFAULT_DAY_COUNT = 30;

/** items lists the baths that ended in the period, then its logs, each newest first. */
function buildPeriod(logs: OilLog[], today: IsoDate, dayCount: number, timeZone: string) {
  const range = getTrailingRange(today, dayCount);
  const startAt = getBusinessDayStart(range.from, timeZone);
  const statistics = getOilStatistics(logs, range, timeZone);
  const periodLogs = sortOilLogs(logs).filter(log => log.loggedAt >= startAt);
  const recordedBaths = statistics.endedBaths.filter(
    bath => bath.startChange !== null || bath.checks.length > 0,
  );
  return { range, statistics, periodLogs, items: [...periodLogs, ...recordedBaths].reverse() };
}

export default function FryerDetailScreen({ route }: ScreenProps<'FryerDetail'>) {
  const { fryerId } = route.params;
  const timeZone = useTimeZone();
  const today = useToday();
  const refresh = usePullToRefresh();
  const fryer = useEquipment(fryerId);
  const state = useFryerState(fryerId);
  const { logs, ...loadStatus } = useFryerLogs(fryerId);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { range, statistics, periodLogs, items } = useMemo(
    () => buildPeriod(logs, today, dayCount, timeZone),
    [logs, today, dayCount, timeZone],
  );

  if (!fryer) {
    return <MissingEquipmentScreen />;
  }
  return (
    <ListScreen
      header={<EquipmentHeader equipment={fryer} />}
      footer={state && <FryerActions state={state} />}
      refresh={refresh}
      items={loadStatus.isLoading || loadStatus.error ? [] : items}
      getKey={item => ('checks' in item ? `bath:${item.endChange.id}` : item.id)}
      getSectionTitle={item => ('checks' in item ? 'Bains précédents' : 'Contrôles et changements')}
      renderRow={item => ('checks' in item ? <OilBathRow bath={item} /> : <OilLogRow log={item} />)}
    >
      <EquipmentStateBanner equipment={fryer} />
      {state && <CurrentBathSection state={state} />}
      <PeriodSelector dayCounts={[7, 30, 90]} value={dayCount} onChange={setDayCount} />
      <LoadBoundary status={loadStatus}>
        {items.length > 0 ? (
          <OilChartCard logs={periodLogs} range={range} statistics={statistics} />
        ) : (
          <EmptyState
            icon={Droplet}
            tone="warning"
            title={`Aucune saisie sur ${dayCount} jours`}
            message="La courbe et la durée des bains apparaîtront avec vos contrôles et changements."
          />
        )}
      </LoadBoundary>
    </ListScreen>
  );
}
