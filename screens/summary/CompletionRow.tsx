import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { formatPercent } from '../../domain/frenchFormat';
import { getWholePercent } from '../../domain/percent';
import type { Completion } from '../../services/selectors/summary';
import type { Tone } from '../../theme/tones';

interface CompletionRowProps {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  completion: Completion;
  onPress: () => void;
}

export default function CompletionRow({
  completion: { doneCount, expectedCount },
  ...rowProps
}: CompletionRowProps) {
  if (expectedCount === 0) {
    return <ListRow {...rowProps} subtitle="Rien d’attendu sur la période" />;
  }
  const percent = getWholePercent(doneCount, expectedCount);
  return (
    <ListRow
      {...rowProps}
      subtitle={`${doneCount} sur ${expectedCount}`}
      trailing={
        <AppText variant="figureSmall" isScaleLimited className="min-w-20 text-right">
          {formatPercent(percent)}
        </AppText>
      }
    >
      <View className="mb-1 mt-1.5 h-1.5 rounded-full bg-subtle">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </ListRow>
  );
}
