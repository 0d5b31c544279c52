import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatTemperature, formatTime } from '../../domain/frenchFormat';
import { SERVICE_TYPE_LABELS } from '../../domain/frenchLabels';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useReadingName } from '../../hooks/temperatures/useReadings';
import { useUserNames } from '../../hooks/useUsers';
import type { TempReading } from '../../services/api/types';
import RecordMarks from '../records/RecordMarks';
import { STATUS_BADGES } from './statusBadges';

/** A reading in a list of one day, under the name of its equipment or dish. */
export default function NamedReadingRow({ reading }: { reading: TempReading }) {
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const subtitleParts = [
    reading.serviceType && SERVICE_TYPE_LABELS[reading.serviceType],
    formatTime(reading.takenAt, useTimeZone()),
    getUserName(reading.userId),
  ];
  return (
    <ListRow
      title={useReadingName(reading)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        <View className="items-end gap-0.5">
          <AppText variant="heading" color={reading.status === 'alert' ? 'danger' : 'ink'}>
            {formatTemperature(reading.tempC)}
          </AppText>
          <Badge {...STATUS_BADGES[reading.status]} />
        </View>
      }
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id })}
    >
      <RecordMarks table="tempReadings" record={reading} recordedAt={reading.takenAt} />
    </ListRow>
  );
}
