import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Banner from '../../components/Banner';
import { useToday } from '../../hooks/useNow';
import type { FryerState } from '../../services/selectors/oil';
import { formatLimitEstimate } from '../../utils/oilLabels';

interface LimitEstimateBannerProps {
  state: FryerState;
  subject: string;
}

/** Renders nothing without an estimate, or for a fryer that is out of service, whose oil does not degrade. */
export default function LimitEstimateBanner({ state, subject }: LimitEstimateBannerProps) {
  const today = useToday();
  if (state.limitDate === null || state.isOutOfService) {
    return null;
  }
  return (
    <Banner
      tone={state.limitDate > today ? 'info' : 'warning'}
      icon={CalendarClock}
      title={`${subject} :`}
      message={formatLimitEstimate(state.limitDate, today)}
    />
  );
}
