import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { TodoItem, Urgency } from '../../services/selectors/todoItems';
import type { Tone } from '../../theme/tones';
import { ANOMALY_SOURCE_ICONS } from '../anomalies/anomalyAppearance';

const COLLAPSED_ITEM_COUNT = 4;

const URGENCY_TONES: Record<Urgency, Tone> = {
  alert: 'danger',
  overdue: 'danger',
  imminent: 'warning',
  due: 'info',
  review: 'primary',
};

export default function TodoList({ items }: { items: TodoItem[] }) {
  const openTarget = useOpenTarget();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  // The button takes the height of one row, and collapsing never hides a red item.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ITEM_COUNT + 1;
  const visibleItems = items.filter(
    (item, index) =>
      !isCollapsed || index < COLLAPSED_ITEM_COUNT || URGENCY_TONES[item.urgency] === 'danger',
  );
  return (
    <>
      <SectionHeader title="À traiter maintenant" />
      <RowGroup>
        {visibleItems.map(({ key, module, urgency, title, subtitle, badge, target }) => {
          const tone = URGENCY_TONES[urgency];
          return (
            <ListRow
              key={key}
              icon={urgency === 'review' ? ClipboardCheck : ANOMALY_SOURCE_ICONS[module]}
              tone={tone}
              title={title}
              subtitle={subtitle}
              subtitleColor={tone === 'danger' ? 'danger' : 'muted'}
              trailing={badge ? <Badge tone={tone} label={badge} /> : undefined}
              onPress={() => openTarget(target)}
            />
          );
        })}
        {visibleItems.length < items.length && (
          <Button
            label={`Tout afficher (${items.length})`}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
