import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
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
  return (
    <ListRow
      leading={<StatusCircle item={item} />}
      title={title}
      subtitle={formatItemSummary(item, { now, timeZone, authorName })}
      subtitleColor={isAlert ? 'danger' : 'muted'}
      trailing={isUndoneMiss(item) ? <Badge label={label} tone={tone} /> : undefined}
      onPress={onPress}
    >
      {record && <RecordMarks table="cleaningRecords" record={record} recordedAt={record.doneAt} />}
    </ListRow>
  );
}
