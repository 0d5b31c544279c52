import upperFirst from 'lodash/upperFirst';
import LoadBoundary from '../../components/LoadBoundary';
import StackHeader from '../../components/StackHeader';
import { useCleaningHistory } from '../../hooks/cleaning/useCleaningPlan';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { formatLongDate } from '../../utils/dateLabels';
import DayPlanList from './DayPlanList';
import EmptyDay from './EmptyDay';
import { formatProgress } from './itemLabels';
import UnconfirmedNotice from './UnconfirmedNotice';

export default function CleaningDayScreen({ route }: ScreenProps<'CleaningDay'>) {
  const { date } = route.params;
  const today = useToday();
  const { items, ...status } = useCleaningHistory({ from: date, to: date });
  return (
    <DayPlanList
      date={date}
      items={items}
      header={
        <StackHeader
          title={upperFirst(formatLongDate(date, today))}
          subtitle={items.length > 0 ? formatProgress(items, today) : undefined}
        />
      }
    >
      <LoadBoundary status={status}>
        {items.length > 0 ? <UnconfirmedNotice items={items} /> : <EmptyDay date={date} />}
      </LoadBoundary>
    </DayPlanList>
  );
}
