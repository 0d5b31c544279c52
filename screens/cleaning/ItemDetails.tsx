import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { getAnomalyId } from '../../domain/anomaly';
import { formatDateTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useUserNames } from '../../hooks/useUsers';
import type { DisplayedItem } from '../../services/selectors/cleaningResults';
import { tones } from '../../theme/tones';
import AnomalyLink from '../anomalies/AnomalyLink';
import RecordMarks from '../records/RecordMarks';
import { getItemAppearance } from './cleaningAppearance';

export default function ItemDetails({ item }: { item: DisplayedItem }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const { label, tone, icon } = getItemAppearance(item);
  const { record, taskId } = item;
  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-3 py-4">
          <IconSquare icon={icon} tone={tone} />
          <View className="flex-1">
            <AppText variant="figureSmall" color={tones[tone].color}>
              {label}
            </AppText>
            {record && (
              <RecordMarks
                hasRefusalBanner
                table="cleaningRecords"
                record={record}
                recordedAt={record.doneAt}
              />
            )}
          </View>
        </View>
        <DetailRow label="Prévue le" value={formatDateTime(item.dueAt, timeZone)} />
        {record?.doneAt ? (
          <DetailRow label="Faite le" value={formatDateTime(record.doneAt, timeZone)} />
        ) : null}
        {record?.userId ? (
          <DetailRow label="Saisie par" value={getUserName(record.userId)} />
        ) : null}
        {record?.reason ? <DetailRow label="Motif" value={record.reason} /> : null}
        {record?.comment ? <DetailRow label="Commentaire" value={record.comment} /> : null}
      </RowGroup>
      <AnomalyLink anomalyId={getAnomalyId('cleaning', item.id)} />
      <RowGroup>
        <ListRow
          icon={History}
          title="Historique de la tâche"
          onPress={() => navigation.navigate('CleaningTaskDetail', { taskId })}
        />
      </RowGroup>
    </>
  );
}
