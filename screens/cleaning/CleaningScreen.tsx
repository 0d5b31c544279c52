import upperFirst from 'lodash/upperFirst';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TabHeader from '../../components/TabHeader';
import type { IsoDate } from '../../domain/businessDay';
import { useDayPlan } from '../../hooks/cleaning/useCleaningPlan';
import { useToday } from '../../hooks/useNow';
import { useRowsWithDeleted } from '../../hooks/useRows';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { TabScreenProps } from '../../navigation/types';
import { getCleaningProgress } from '../../services/selectors/cleaningResults';
import { formatLongDate } from '../../utils/dateLabels';
import DayPlanList from './DayPlanList';
import EmptyDay from './EmptyDay';
import EmptyPlan from './EmptyPlan';
import { formatProgress } from './itemLabels';
import UnconfirmedNotice from './UnconfirmedNotice';
import WeekStrip from './WeekStrip';

export default function CleaningScreen({ navigation }: TabScreenProps<'Cleaning'>) {
  const today = useToday();
  const refresh = usePullToRefresh();
  const isFirstUse = useRowsWithDeleted('cleaningTasks').length === 0;
  const [selection, setSelection] = useState<{ date: IsoDate; selectedOn: IsoDate } | null>(null);
  const [isRemainingOnly, setIsRemainingOnly] = useState(false);
  // The tab returns to today when it loses focus and when the business day changes.
  useEffect(() => navigation.addListener('blur', () => setSelection(null)), [navigation]);
  const date = selection?.selectedOn === today ? selection.date : today;
  const items = useDayPlan(date);
  const dayItems = items.filter(item => item.dueDate <= date);
  const { remainingCount } = getCleaningProgress(dayItems);
  const isFinished = dayItems.length > 0 && remainingCount === 0;
  const canFilter = remainingCount > 0 && date <= today;
  const dateLabel = upperFirst(formatLongDate(date));

  if (isFirstUse) {
    return (
      <Screen
        isWide
        refresh={refresh}
        header={<TabHeader overline={dateLabel} title="Nettoyage" />}
      >
        <EmptyPlan />
      </Screen>
    );
  }

  const header = (
    <TabHeader
      overline={dayItems.length > 0 ? formatProgress(dayItems, today) : dateLabel}
      title="Nettoyage"
      trailing={
        <>
          <IconButton
            icon={History}
            label="Historique du nettoyage"
            onPress={() => navigation.navigate('CleaningHistory')}
          />
          <IconButton
            icon={ClipboardList}
            label="Plan de nettoyage"
            onPress={() => navigation.navigate('CleaningPlan')}
          />
        </>
      }
    />
  );

  return (
    <DayPlanList
      isWide
      header={header}
      date={date}
      items={items}
      isRemainingOnly={canFilter && isRemainingOnly}
    >
      <WeekStrip
        selectedDate={date}
        onSelect={newDate => setSelection({ date: newDate, selectedOn: today })}
      />
      {dayItems.length === 0 && <EmptyDay date={date} />}
      {canFilter && (
        <SegmentedControl
          label="Tâches affichées"
          choices={[
            { value: false, label: 'Toutes' },
            { value: true, label: `À faire · ${remainingCount}` },
          ]}
          value={isRemainingOnly}
          onChange={setIsRemainingOnly}
        />
      )}
      {isFinished && (
        <Banner tone="success" icon={Sparkles} title="Impec !" message="Plus rien à faire." />
      )}
      <UnconfirmedNotice items={dayItems} />
    </DayPlanList>
  );
}
