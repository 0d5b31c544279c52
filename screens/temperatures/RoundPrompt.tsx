import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Play from 'lucide-react-native/icons/play';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { formatWallTime, pluralizeNoun } from '../../domain/frenchFormat';
import { listRoundProgress } from '../../domain/rounds';
import { useSchedule } from '../../hooks/useEstablishment';
import { useNow, useToday } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import type { StorageOverview } from '../../hooks/temperatures/useStorageOverview';

/** The button that opens the current round, or the notice that it is complete. */
export default function RoundPrompt({ overview }: { overview: StorageOverview }) {
  const navigation = useNavigation();
  const source = {
    schedule: useSchedule(),
    equipment: useRows('equipment'),
    readings: useRows('tempReadings'),
  };
  const rounds = listRoundProgress(source, useToday(), useNow());
  const remainingCount = overview.roundItems.length - overview.readCount;

  if (remainingCount === 0) {
    const nextRound = rounds.find(round => round.state === 'upcoming');
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title="Tournée terminée."
        message={
          nextRound
            ? `La prochaine commence à ${formatWallTime(nextRound.startTime)}.`
            : 'C’était la dernière de la journée.'
        }
      />
    );
  }
  const overdueRound = rounds.find(round => round.state === 'overdue');
  return (
    <>
      {overdueRound && (
        <Banner
          tone="danger"
          icon={ClockAlert}
          title="Tournée en retard."
          message={`Elle était à faire avant ${formatWallTime(overdueRound.dueTime)}.`}
        />
      )}
      <Button
        icon={Play}
        label={
          overview.readCount === 0
            ? 'Commencer la tournée'
            : `Continuer la tournée · ${remainingCount} ${pluralizeNoun(remainingCount, 'restant')}`
        }
        onPress={() => navigation.navigate('Round')}
      />
    </>
  );
}
