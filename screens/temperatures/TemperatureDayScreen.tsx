import upperFirst from 'lodash/upperFirst';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadBoundary, { combineLoadStatuses } from '../../components/LoadBoundary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { isActiveAt } from '../../domain/activePeriods';
import { getBusinessDayEnd } from '../../domain/businessDay';
import { isOutOfService } from '../../domain/calendar';
import { listCoolingReadings } from '../../domain/cooling';
import { formatCount } from '../../domain/frenchFormat';
import { useEquipmentList } from '../../hooks/equipment/useEquipment';
import { useSchedule } from '../../hooks/useEstablishment';
import { useHistory } from '../../hooks/useHistory';
import { useToday } from '../../hooks/useNow';
import { useTemperatureDay } from '../../hooks/temperatures/useTemperatureLog';
import type { ScreenProps } from '../../navigation/types';
import { formatLongDate } from '../../utils/dateLabels';
import CoolingCycleRow from '../cooling/CoolingCycleRow';
import LogEntrySection from './LogEntrySection';
import { STATUS_BADGES } from './statusBadges';

export default function TemperatureDayScreen({ route }: ScreenProps<'TemperatureDay'>) {
  const { date } = route.params;
  const { entries, ...status } = useTemperatureDay(date);
  const cooling = useHistory('coolingCycles', { from: date, to: date });
  const schedule = useSchedule();
  const outOfServiceEquipment = useEquipmentList().filter(
    ({ id, activePeriods }) =>
      isOutOfService(schedule, id, date) &&
      isActiveAt(activePeriods, getBusinessDayEnd(date, schedule.timeZone)),
  );
  return (
    <Screen
      header={
        <StackHeader
          title={upperFirst(formatLongDate(date, useToday()))}
          subtitle="Relevés de la journée"
        />
      }
    >
      <LoadBoundary status={combineLoadStatuses([status, cooling])}>
        {entries.map(entry => (
          <LogEntrySection key={entry.id} entry={entry} />
        ))}
        {cooling.rows.length > 0 && (
          <>
            <SectionHeader
              title="Refroidissements"
              caption={formatCount(cooling.rows.flatMap(listCoolingReadings).length, 'relevé')}
            />
            <RowGroup>
              {cooling.rows.map(cycle => (
                <CoolingCycleRow key={cycle.id} cycle={cycle} />
              ))}
            </RowGroup>
          </>
        )}
        {outOfServiceEquipment.length > 0 && (
          <>
            <SectionHeader title="Équipements à l’arrêt" />
            <RowGroup>
              {outOfServiceEquipment.map(({ id, name }) => (
                <ListRow
                  key={id}
                  title={name}
                  trailing={<Badge {...STATUS_BADGES.out_of_service} />}
                />
              ))}
            </RowGroup>
          </>
        )}
        {entries.length === 0 && cooling.rows.length === 0 && (
          <EmptyState
            icon={Thermometer}
            tone="neutral"
            title="Journée sans relevé"
            message="Les relevés se saisissent dans l’onglet Températures."
          />
        )}
      </LoadBoundary>
    </Screen>
  );
}
