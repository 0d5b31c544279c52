import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { memo } from 'react';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatTemperature } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { TempReading } from '../../services/api/types';
import { formatRelativeTime } from '../../utils/dateLabels';
import RecordMarks from '../records/RecordMarks';
import { STATUS_BADGES } from './statusBadges';

const OPEN_ANOMALY_BADGE = { ...STATUS_BADGES.alert, label: 'Anomalie ouverte' };

interface DatedReadingRowProps {
  reading: TempReading;
  hasOpenAnomaly: boolean;
}

/** A reading in the history of its equipment. */
function DatedReadingRow({ reading, hasOpenAnomaly }: DatedReadingRowProps) {
  const navigation = useNavigation();
  const getUserName = useUserNames();
  const time = formatRelativeTime(reading.takenAt, useNow(), useTimeZone());
  return (
    <ListRow
      title={formatTemperature(reading.tempC)}
      subtitle={`${upperFirst(time)} · ${getUserName(reading.userId)}`}
      trailing={
        <Badge {...(hasOpenAnomaly ? OPEN_ANOMALY_BADGE : STATUS_BADGES[reading.status])} />
      }
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id })}
    >
      <RecordMarks table="tempReadings" record={reading} recordedAt={reading.takenAt} />
    </ListRow>
  );
}

export default memo(DatedReadingRow);
