import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import ListScreen from '../../components/ListScreen';
import SectionHeader from '../../components/SectionHeader';
import type { IsoDate } from '../../domain/businessDay';
import { formatTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow, useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useCurrentUser } from '../../hooks/useUsers';
import {
  canUndoItem,
  isRemainingItem,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import OccurrenceRow from './OccurrenceRow';
import OccurrenceSheet from './OccurrenceSheet';
import ZoneHeader from './ZoneHeader';
import { orderByZone } from './zones';

interface DayPlanListProps {
  date: IsoDate;
  /** Ordered by dueAt. It may end with items that are due after date and can be done early. */
  items: DisplayedItem[];
  isRemainingOnly?: boolean;
  isWide?: boolean;
  header: ReactNode;
  children: ReactNode;
}

/** A screen with the tasks of one day by zone. Today's unavailable tasks follow, by meal service. */
export default function DayPlanList({
  date,
  items,
  isRemainingOnly,
  ...screenProps
}: DayPlanListProps) {
  const now = useNow();
  const isToday = date === useToday();
  const timeZone = useTimeZone();
  const user = useCurrentUser();
  const [pressedItem, setPressedItem] = useState<DisplayedItem | null>(null);
  // At 04:00 the item leaves items, and its sheet must keep what was typed.
  const openItem = items.find(item => item.id === pressedItem?.id) ?? pressedItem;
  const [earlyItems, dayItems] = partition(items, item => item.dueDate > date);
  const [unavailableItems, zoneItems] = partition(
    dayItems,
    item => isToday && item.isPending && item.availableAt > now,
  );
  const orderedItems = [...orderByZone(zoneItems), ...unavailableItems, ...earlyItems];

  // If a ticked row left at once, the second tap of a double tap would tick the next task.
  function isRemainingOrUndoable(item: DisplayedItem): boolean {
    return isRemainingItem(item) || canUndoItem(item, user.id, now);
  }

  function getSectionTitle(item: DisplayedItem): string {
    if (unavailableItems.includes(item)) {
      return `Service du ${item.mealServiceName}`;
    }
    return earlyItems.includes(item) ? 'Pour prendre de l’avance' : item.zone;
  }

  function renderSectionHeader(title: string) {
    const sectionItems = zoneItems.filter(item => item.zone === title);
    if (sectionItems.length > 0) {
      return <ZoneHeader key={title} zone={title} items={sectionItems} />;
    }
    const availableAt = unavailableItems.find(item => getSectionTitle(item) === title)?.availableAt;
    return (
      <SectionHeader
        title={title}
        caption={availableAt && `à partir de ${formatTime(availableAt, timeZone)}`}
      />
    );
  }

  return (
    <>
      <ListScreen
        {...screenProps}
        refresh={usePullToRefresh()}
        items={isRemainingOnly ? orderedItems.filter(isRemainingOrUndoable) : orderedItems}
        getKey={item => item.id}
        getSectionTitle={getSectionTitle}
        renderSectionHeader={renderSectionHeader}
        renderRow={item => (
          <OccurrenceRow
            key={item.id}
            item={item}
            showsZone={!zoneItems.includes(item)}
            onOpenSheet={setPressedItem}
          />
        )}
      />
      {openItem && (
        <OccurrenceSheet hasDetailLink item={openItem} onClose={() => setPressedItem(null)} />
      )}
    </>
  );
}
