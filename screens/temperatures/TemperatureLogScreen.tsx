import upperFirst from 'lodash/upperFirst';
import Thermometer from 'lucide-react-native/icons/thermometer';
import DateTimeField from '../../components/DateTimeField';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import StackHeader from '../../components/StackHeader';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useTemperatureLog } from '../../hooks/temperatures/useTemperatureLog';
import type { ScreenProps } from '../../navigation/types';
import { formatRelativeDate } from '../../utils/dateLabels';
import LogEntryRow from './LogEntryRow';

export default function TemperatureLogScreen({ navigation }: ScreenProps<'TemperatureLog'>) {
  const { entries, loadNextPage, ...status } = useTemperatureLog();
  const today = useToday();
  return (
    <ListScreen
      header={
        <StackHeader title="Journal des relevés" subtitle="Stockage et service, jour par jour" />
      }
      refresh={usePullToRefresh()}
      items={entries}
      getKey={entry => entry.id}
      getSectionTitle={entry => upperFirst(formatRelativeDate(entry.date, today))}
      renderRow={entry => <LogEntryRow entry={entry} />}
      onEndReached={loadNextPage}
      placeholder={
        <LoadBoundary status={status}>
          <EmptyState
            icon={Thermometer}
            title="Le journal est vide"
            message="Ajoutez votre premier relevé depuis l’onglet Températures."
          />
        </LoadBoundary>
      }
    >
      {entries.length > 0 && (
        <DateTimeField
          mode="date"
          label="Aller à un jour"
          value={today}
          isEmpty
          onChange={date => navigation.navigate('TemperatureDay', { date })}
        />
      )}
    </ListScreen>
  );
}
