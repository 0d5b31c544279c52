import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import { getAnomalyId } from '../../domain/anomaly';
import { formatDateTime, formatLimits, formatTemperature } from '../../domain/frenchFormat';
import { isLateEntry } from '../../domain/recordRules';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useReadingName } from '../../hooks/temperatures/useReadings';
import { useUserNames } from '../../hooks/useUsers';
import type { TempReading } from '../../services/api/types';
import { formatDeviation, formatServiceType } from '../../utils/temperatureLabels';
import AnomalyLink from '../anomalies/AnomalyLink';
import RecordDetail from '../records/RecordDetail';
import RecordMarks from '../records/RecordMarks';
import { STATUS_BADGES } from './statusBadges';

export default function ReadingDetail({ reading }: { reading: TempReading }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  return (
    <RecordDetail
      table="tempReadings"
      record={reading}
      title={useReadingName(reading)}
      subtitle={reading.serviceType ? formatServiceType(reading.serviceType) : 'Relevé de stockage'}
      onEdit={editReason =>
        navigation.navigate('ReadingEdit', { readingId: reading.id, editReason })
      }
    >
      <Card>
        <View className="items-center gap-1">
          <AppText
            variant="figureExtraLarge"
            color={reading.status === 'alert' ? 'danger' : 'ink'}
            isScaleLimited
          >
            {formatTemperature(reading.tempC)}
          </AppText>
          <Badge
            {...STATUS_BADGES[reading.status]}
            label={formatDeviation(reading.tempC, reading)}
          />
          <RecordMarks
            hasRefusalBanner
            table="tempReadings"
            record={reading}
            recordedAt={reading.takenAt}
          />
        </View>
      </Card>
      <AnomalyLink anomalyId={getAnomalyId('temperature', reading.id)} />
      <RowGroup>
        <DetailRow label="Limites" value={formatLimits(reading)} />
        <DetailRow label="Relevé le" value={formatDateTime(reading.takenAt, timeZone)} />
        {isLateEntry(reading.takenAt, reading.createdAt) && (
          <DetailRow label="Saisi le" value={formatDateTime(reading.createdAt, timeZone)} />
        )}
        <DetailRow label="Par" value={getUserName(reading.userId)} />
        {reading.comment !== null && <DetailRow label="Commentaire" value={reading.comment} />}
      </RowGroup>
    </RecordDetail>
  );
}
