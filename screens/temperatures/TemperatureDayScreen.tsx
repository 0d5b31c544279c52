import upperFirst from 'lodash/upperFirst';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadBoundary from '../../components/LoadBoundary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { isActiveAt } from '../../domain/activePeriods';
import { getBusinessDayEnd } from '../../domain/businessDay';
import { isOutOfService } from '../../domain/calendar';
import { useEquipmentList } from '../../hooks/useEquipment';
import { useSchedule } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { useTemperatureDay } from '../../hooks/useTemperatureLog';
import type { ScreenProps } from '../../navigation/types';
import { formatLongDate } from '../../utils/dateLabels';
import LogEntrySection from './LogEntrySection';
import { STATUS_BADGES } from './statusBadges';

export default function TemperatureDayScreen({ route }: ScreenProps<'TemperatureDay'>) {
  const { date } = route.params;
  const { entries, ...status } = useTemperatureDay(date);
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
      <LoadBoundary status={status}>
        {entries.map(entry => (
          <LogEntrySection key={entry.id} entry={entry} />
        ))}
        {outOfServiceEquipment.length > 0 && (
          <>
            <SectionHeader title="Équipements à l’arrêt" />{' '}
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
        {entries.length === 0 && (
          <EmptyState
            icon={Thermometer}
            tone="neutral"
            title="Aucun relevé ce jour-là"
            message="Revenez au journal pour choisir un autre jour."
          />
        )}
      </LoadBoundary>
    </Screen>
  );
}
