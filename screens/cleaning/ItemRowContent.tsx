import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useRowOperation } from '../../hooks/useRows';
import { useUserNames } from '../../hooks/useUsers';
import {
  isRemainingItem,
  isUndoneMiss,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import RecordMarks from '../records/RecordMarks';
import { getItemAppearance } from './cleaningAppearance';
import { formatItemSummary } from './itemLabels';
import StatusCircle from './StatusCircle';

/** A longer title needs the whole row, so the badge goes under it. */
const MAX_SHORT_TITLE_LENGTH = 22;

interface ItemRowContentProps {
  item: DisplayedItem;
  title: string;
  onPress?: () => void;
}

/** The status, summary and marks of item, in a day's plan or a task's history. */
export default function ItemRowContent({ item, title, onPress }: ItemRowContentProps) {
  const now = useNow();
  const timeZone = useTimeZone();
  const { record } = item;
  const authorName = useUserNames()(record?.userId ?? null);
  const isAlert = isRemainingItem(item) && now > item.dueAt && !item.isUnconfirmed;
  const { label, tone } = getItemAppearance(item);
  const badge = isUndoneMiss(item) ? <Badge label={label} tone={tone} /> : undefined;
  const isTitleShort = title.length <= MAX_SHORT_TITLE_LENGTH;
  // An unsent tick gets an icon, because a badge would move the next rows between two taps.
  const isUnsentEntry =
    useRowOperation('cleaningRecords', item.id)?.errorCode === null && record?.editedAt === null;
  return (
    <ListRow
      leading={
        <View>
          <StatusCircle item={item} now={now} />
          {isUnsentEntry && (
            <View
              role="img"
              aria-label="En attente d’envoi"
              className="absolute -bottom-1 -right-1 rounded-full border-2 border-surface bg-info-soft p-0.5"
            >
              <Icon icon={CloudUpload} color="info" size={14} />
            </View>
          )}
        </View>
      }
      title={title}
      subtitle={formatItemSummary(item, { now, timeZone, authorName })}
      subtitleColor={isAlert ? 'danger' : 'muted'}
      trailing={isTitleShort ? badge : undefined}
      onPress={onPress}
    >
      {badge && !isTitleShort && <View className="mt-1 flex-row">{badge}</View>}
      {record && !isUnsentEntry && (
        <RecordMarks table="cleaningRecords" record={record} recordedAt={record.doneAt} />
      )}
    </ListRow>
  );
}
