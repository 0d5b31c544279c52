import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Banner from '../../components/Banner';
import { isOpenDay, listRounds } from '../../domain/calendar';
import { formatWallTime } from '../../domain/frenchFormat';
import { useSchedule } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { formatRoundName } from '../../utils/temperatureLabels';

/** Says why no round is in progress: a closed day, or a round that starts later. */
export default function NoRoundNotice() {
  const schedule = useSchedule();
  const today = useToday();
  if (!isOpenDay(schedule, today)) {
    return (
      <Banner
        tone="neutral"
        icon={Moon}
        title="Cuisine fermée aujourd’hui."
        message="Les relevés sont facultatifs."
      />
    );
  }
  const [firstRound] = listRounds(schedule, today);
  if (!firstRound) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Clock}
      message={`La tournée ${formatRoundName(firstRound.name)} commence à ${formatWallTime(firstRound.startTime)}.`}
    />
  );
}
