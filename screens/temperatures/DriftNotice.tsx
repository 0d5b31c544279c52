import TrendingUp from 'lucide-react-native/icons/trending-up';
import Banner from '../../components/Banner';
import { countDaysBetween, getBusinessDate } from '../../domain/businessDay';
import { getDriftStart } from '../../domain/readingTrends';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import type { Equipment, TempReading } from '../../services/api/types';

const RECENT_START_LABELS = ['aujourd’hui', 'depuis hier'];

interface DriftNoticeProps {
  equipment: Equipment;
  /** Oldest first. */
  readings: TempReading[];
}

export default function DriftNotice({ equipment, readings }: DriftNoticeProps) {
  const timeZone = useTimeZone();
  const today = useToday();
  const driftStart = getDriftStart(readings, equipment.maxC);
  if (!driftStart) {
    return null;
  }
  const dayCount = countDaysBetween(getBusinessDate(driftStart, timeZone), today);
  return (
    <Banner
      tone="warning"
      icon={TrendingUp}
      title={`En hausse ${RECENT_START_LABELS[dayCount] ?? `depuis ${dayCount} jours`}.`}
      message={
        equipment.kind === 'hot_holding'
          ? 'Vérifiez le thermostat.'
          : 'Vérifiez le joint de porte et le condenseur.'
      }
    />
  );
}
