import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import ListScreen from '../../components/ListScreen';
import SectionHeader from '../../components/SectionHeader';
import type { IsoDate } from '../../domain/businessDay';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { isRemainingItem, type DisplayedItem } from '../../services/selectors/cleaningResults';
import OccurrenceRow from './OccurrenceRow';
import OccurrenceSheet from './OccurrenceSheet';
import ZoneHeader from './ZoneHeader';
import { orderByZone } from './zones';

const EARLY_SECTION_TITLE = 'Pour prendre de l’avance';

interface DayPlanListProps {
  date: IsoDate;
  /** The items that are due after date are listed last, in their own section. */
  items: DisplayedItem[];
  isRemainingOnly?: boolean;
  header: ReactNode;
  children: ReactNode;
}

/** A screen with the tasks of one day, grouped by zone. */
export default function DayPlanList({
  date,
  items,
  isRemainingOnly,
  ...screenProps
}: DayPlanListProps) {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = items.find(item => item.id === openItemId);
  const [earlyItems, dayItems] = partition(items, item => item.dueDate > date);
  const orderedItems = [...orderByZone(dayItems), ...earlyItems];

  function renderSectionHeader(title: string) {
    return title === EARLY_SECTION_TITLE ? (
      <SectionHeader title={title} />
    ) : (
      <ZoneHeader key={title} zone={title} items={dayItems.filter(item => item.zone === title)} />
    );
  }

  return (
    <>
      <ListScreen
        {...screenProps}
        refresh={usePullToRefresh()}
        items={isRemainingOnly ? orderedItems.filter(isRemainingItem) : orderedItems}
        getKey={item => item.id}
        getSectionTitle={item => (item.dueDate > date ? EARLY_SECTION_TITLE : item.zone)}
        renderSectionHeader={renderSectionHeader}
        renderRow={item => <OccurrenceRow key={item.id} item={item} onOpen={setOpenItemId} />}
      />
      {openItem && (
        <OccurrenceSheet hasDetailLink item={openItem} onClose={() => setOpenItemId(null)} />
      )}
    </>
  );
}
