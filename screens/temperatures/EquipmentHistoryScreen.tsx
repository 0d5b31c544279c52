import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import Button from '../../components/Button';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import PeriodSelector from '../../components/PeriodSelector';
import { getTrailingRange } from '../../domain/businessDay';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useNow';
import { useOpenAlertIds } from '../../hooks/temperatures/useReadings';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import EquipmentHeader from '../equipment/EquipmentHeader';
import EquipmentStateBanner from '../equipment/EquipmentStateBanner';
import MissingEquipmentScreen from '../equipment/MissingEquipmentScreen';
import DatedReadingRow from './DatedReadingRow';
import DriftNotice from './DriftNotice';
import TemperatureChartCard from './TemperatureChartCard';

const DEFAULT_DAY_COUNT = 7;

export default function EquipmentHistoryScreen({
  navigation,
  route,
}: ScreenProps<'EquipmentHistory'>) {
  const { equipmentId } = route.params;
  const equipment = useEquipment(equipmentId);
  const openAlertIds = useOpenAlertIds();
  const refresh = usePullToRefresh();
  const today = useToday();
  const [dayCount, setDayCount] = useState(route.params.dayCount ?? DEFAULT_DAY_COUNT);
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const { rows, ...status } = useHistory('tempReadings', range);
  const readings = useMemo(
    () => rows.filter(reading => reading.equipmentId === equipmentId),
    [rows, equipmentId],
  );
  if (!equipment) {
    return <MissingEquipmentScreen />;
  }

  return (
    <ListScreen
      header={<EquipmentHeader equipment={equipment} />}
      footer={
        equipment.active && (
          <Button
            label="Nouveau relevé"
            icon={Plus}
            onPress={() => navigation.navigate('ReadingEntry', { equipmentId })}
          />
        )
      }
      refresh={refresh}
      items={[...readings].reverse()}
      getKey={reading => reading.id}
      getSectionTitle={() => 'Derniers relevés'}
      renderRow={reading => (
        <DatedReadingRow reading={reading} hasOpenAnomaly={openAlertIds.has(reading.id)} />
      )}
    >
      <EquipmentStateBanner equipment={equipment} />
      <PeriodSelector dayCounts={[7, 30, 90]} value={dayCount} onChange={setDayCount} />
      <LoadBoundary status={status}>
        <TemperatureChartCard limits={equipment} range={range} readings={readings} />
        <DriftNotice equipment={equipment} readings={readings} />
      </LoadBoundary>
    </ListScreen>
  );
}
