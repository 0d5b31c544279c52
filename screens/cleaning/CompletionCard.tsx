import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProgressRing from '../../components/ProgressRing';
import { formatCount, formatPercent } from '../../domain/frenchFormat';
import { getCleaningOutcome, type DisplayedItem } from '../../services/selectors/cleaningResults';

function formatMisses(missedCount: number, lateCount: number): string {
  if (missedCount === 0) {
    return 'Aucune tâche manquée';
  }
  const misses = formatCount(missedCount, 'manquée');
  return lateCount > 0 ? `${misses}, dont ${formatCount(lateCount, 'faite')} en retard` : misses;
}

export default function CompletionCard({ items }: { items: DisplayedItem[] }) {
  const { completionPercent, inTimeCount, missedCount, lateCount } = getCleaningOutcome(items);
  return (
    <Card variant="hero">
      <View accessible className="flex-row items-center gap-4">
        <ProgressRing
          ratio={(completionPercent ?? 0) / 100}
          label={completionPercent === null ? '—' : formatPercent(completionPercent)}
        />
        <View className="flex-1">
          <AppText variant="heading" color="surface">
            {completionPercent === null
              ? 'Pas encore de résultat'
              : `${formatCount(inTimeCount, 'tâche faite', 'tâches faites')} à temps`}
          </AppText>
          <AppText variant="caption" color="surface">
            {formatMisses(missedCount, lateCount)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
