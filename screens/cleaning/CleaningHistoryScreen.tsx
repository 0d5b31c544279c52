import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import LoadBoundary from '../../components/LoadBoundary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { addDaysToDate, type DateRange, type IsoDate } from '../../domain/businessDay';
import { useCleaningHistory } from '../../hooks/cleaning/useCleaningPlan';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import { listMostMissedTasks } from '../../services/selectors/cleaningResults';
import { formatDatePattern } from '../../utils/dateLabels';
import CompletionCard from './CompletionCard';
import MonthCalendar from './MonthCalendar';
import UnconfirmedNotice from './UnconfirmedNotice';

const MAX_MISSED_TASK_COUNT = 5;

function getMonthRange(date: IsoDate): DateRange {
  const month = date.slice(0, 7);
  return { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(date))}` };
}

export default function CleaningHistoryScreen({ navigation }: ScreenProps<'CleaningHistory'>) {
  const today = useToday();
  const [month, setMonth] = useState(getMonthRange(today));
  const isCurrentMonth = month.to >= today;
  const { items, ...status } = useCleaningHistory(isCurrentMonth ? { ...month, to: today } : month);
  const missedTasks = listMostMissedTasks(items).slice(0, MAX_MISSED_TASK_COUNT);

  return (
    <Screen refresh={usePullToRefresh()} header={<StackHeader title="Historique du nettoyage" />}>
      <View className="flex-row items-center">
        <IconButton
          isFlat
          icon={ChevronLeft}
          label="Mois précédent"
          onPress={() => setMonth(getMonthRange(addDaysToDate(month.from, -1)))}
        />
        <AppText role="heading" aria-level={2} variant="heading" className="flex-1 text-center">
          {upperFirst(formatDatePattern(month.from, 'MMMM yyyy'))}
        </AppText>
        <IconButton
          isFlat
          icon={ChevronRight}
          label="Mois suivant"
          isDisabled={isCurrentMonth}
          onPress={() => setMonth(getMonthRange(addDaysToDate(month.to, 1)))}
        />
      </View>
      <LoadBoundary status={status}>
        <CompletionCard items={items} />
        <UnconfirmedNotice items={items} />
        <MonthCalendar
          month={month}
          items={items}
          onSelect={date => navigation.navigate('CleaningDay', { date })}
        />
        {missedTasks.length > 0 && (
          <>
            <SectionHeader title="Tâches les plus manquées" />
            <RowGroup>
              {missedTasks.map(({ taskId, taskName, zone, missedCount }) => (
                <ListRow
                  key={taskId}
                  title={taskName}
                  subtitle={zone}
                  trailing={<Badge tone="danger" label={`${missedCount} fois`} />}
                  onPress={() => navigation.navigate('CleaningTaskDetail', { taskId })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </LoadBoundary>
    </Screen>
  );
}
