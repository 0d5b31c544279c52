import lowerFirst from 'lodash/lowerFirst';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pause from 'lucide-react-native/icons/pause';
import Banner from '../../components/Banner';
import type { ScheduledTask } from '../../domain/cleaningOccurrences';
import type { Recurrence } from '../../domain/cleaningSchedule';
import { formatRecurrence } from '../../utils/cleaningLabels';
import { useNextDueLabel } from './useNextDueLabel';

interface ScheduleBannerProps {
  task: ScheduledTask & Recurrence & { active: boolean };
  isNew?: boolean;
}

export default function ScheduleBanner({ task, isNew }: ScheduleBannerProps) {
  const nextDueLabel = useNextDueLabel(task);
  const recurrence = formatRecurrence(task);
  if (!task.active) {
    return (
      <Banner
        tone="neutral"
        icon={Pause}
        title="En pause."
        message={`À la reprise : ${lowerFirst(recurrence)}.`}
      />
    );
  }
  const message = `${isNew ? 'Première' : 'Prochaine'} échéance : ${nextDueLabel}.`;
  return <Banner tone="info" icon={CalendarClock} title={`${recurrence}.`} message={message} />;
}
