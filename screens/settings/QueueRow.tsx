import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import type { Instant } from '../../domain/businessDay';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../utils/dateLabels';

export interface Discardable {
  /** Returns the French sentence that says what a discard loses. */
  getDiscardWarning: () => string;
  discardItem: () => Promise<void>;
}

/** An unsent operation or photo. */
export interface QueueItem extends Discardable {
  id: string;
  icon: LucideIcon;
  title: string;
  actionLabel: string;
  createdAt: Instant;
  /** The French cause of the failure; null while pending. */
  cause: string | null;
}

interface QueueRowProps {
  item: QueueItem;
  onDiscard: (item: Discardable) => void;
}

export default function QueueRow({ item, onDiscard }: QueueRowProps) {
  const time = formatRelativeTime(item.createdAt, useNow(), useTimeZone());
  const hasFailed = item.cause !== null;
  return (
    <ListRow
      icon={item.icon}
      tone={hasFailed ? 'danger' : 'info'}
      title={item.title}
      subtitle={`${item.actionLabel} ${time}`}
      trailing={
        hasFailed && (
          <IconButton
            isFlat
            icon={Trash}
            label={`Abandonner, ${item.title}`}
            onPress={() => onDiscard(item)}
          />
        )
      }
    >
      {hasFailed && (
        <AppText variant="caption" font="medium" color="danger" className="mt-1">
          {item.cause}
        </AppText>
      )}
    </ListRow>
  );
}
