import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatCount } from '../../domain/frenchFormat';
import type { LogEntry } from '../../services/selectors/temperatureLog';
import { formatLogEntryTitle } from './logEntryTitle';
import { STATUS_BADGES } from './statusBadges';

function formatSubtitle(entry: LogEntry): string {
  if (entry.kind === 'round') {
    const { readEquipment, expectedEquipment } = entry.round;
    return `${formatCount(readEquipment.length, 'équipement')} sur ${expectedEquipment.length}`;
  }
  return entry.kind === 'closed'
    ? 'Aucun relevé attendu'
    : formatCount(entry.readings.length, 'relevé');
}

export default function LogEntryRow({ entry }: { entry: LogEntry }) {
  const navigation = useNavigation();
  const alertCount = entry.readings.filter(reading => reading.status === 'alert').length;
  const isPartial =
    entry.kind === 'round' && entry.round.state === 'missed' && entry.readings.length > 0;
  const isCompliant = entry.kind !== 'round' && entry.readings.length > 0 && alertCount === 0;
  return (
    <ListRow
      title={formatLogEntryTitle(entry)}
      subtitle={formatSubtitle(entry)}
      trailing={
        <View className="items-end gap-1">
          {entry.kind === 'closed' && <Badge {...STATUS_BADGES.closed} />}
          {entry.kind === 'round' && !isPartial && <Badge {...STATUS_BADGES[entry.round.state]} />}
          {isPartial && (
            <Badge
              {...STATUS_BADGES.missed}
              label={formatCount(entry.round.missingEquipment.length, 'non relevé')}
            />
          )}
          {isCompliant && <Badge {...STATUS_BADGES.ok} />}
          {alertCount > 0 && (
            <Badge {...STATUS_BADGES.alert} label={formatCount(alertCount, 'alerte')} />
          )}
        </View>
      }
      onPress={() => navigation.navigate('TemperatureDay', { date: entry.date })}
    />
  );
}
