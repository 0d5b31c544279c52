import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useWindowDimensions, View } from 'react-native';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNowSelector } from '../../hooks/useNow';
import { useRowOperation } from '../../hooks/useRows';
import { useUserNames } from '../../hooks/useUsers';
import {
  isRemainingItem,
  isUndoneMiss,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import RecordMarks from '../records/RecordMarks';
import { getItemAppearance } from './cleaningAppearance';
import { formatItemSummary, formatSummaryWithZone } from './itemLabels';
import StatusCircle from './StatusCircle';

/** A longer or enlarged title needs the whole row, so the badge goes under it. */
const MAX_SHORT_TITLE_LENGTH = 22;

interface ItemRowContentProps {
  item: DisplayedItem;
  title: string;
  /** For a row that is not listed under its zone. */
  showsZone?: boolean;
  onPress?: () => void;
}

/** The status, summary and marks of item, in a day's plan or a task's history. */
export default function ItemRowContent({ item, title, showsZone, onPress }: ItemRowContentProps) {
  const timeZone = useTimeZone();
  const { fontScale } = useWindowDimensions();
  const { record } = item;
  const authorName = useUserNames()(record?.userId ?? null);
  const isAlert = useNowSelector(
    now => isRemainingItem(item) && now > item.dueAt && !item.isUnconfirmed,
  );
  const { label, tone } = getItemAppearance(item);
  const badge = isUndoneMiss(item) ? <Badge label={label} tone={tone} /> : undefined;
  const formatSummary = showsZone ? formatSummaryWithZone : formatItemSummary;
  const summary = useNowSelector(now => formatSummary(item, { now, timeZone, authorName }));
  const isBadgeBesideTitle = title.length <= MAX_SHORT_TITLE_LENGTH && fontScale <= 1;
  // An unsent tick gets an icon, because a badge would move the next rows between two taps.
  const isUnsentEntry =
    useRowOperation('cleaningRecords', item.id)?.errorCode === null && record?.editedAt === null;
  return (
    <ListRow
      leading={
        <View>
          <StatusCircle item={item} />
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
      subtitle={summary}
      subtitleColor={isAlert ? 'danger' : 'muted'}
      trailing={isBadgeBesideTitle ? badge : undefined}
      onPress={onPress}
    >
      {badge && !isBadgeBesideTitle && <View className="mt-1 flex-row">{badge}</View>}
      {record && !isUnsentEntry && (
        <RecordMarks table="cleaningRecords" record={record} recordedAt={record.doneAt} />
      )}
    </ListRow>
  );
}
