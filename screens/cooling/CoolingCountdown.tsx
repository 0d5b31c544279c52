import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { COOLING_END_MAX_C, COOLING_MAX_MINUTES, evaluateCoolingCycle } from '../../domain/cooling';
import { formatDuration, formatThreshold, formatTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import type { CoolingCycle } from '../../services/api/types';
import { colors } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { getCoolingBadge } from './coolingBadges';

/** The time left to a cycle that has no end. */
export default function CoolingCountdown({ cycle }: { cycle: CoolingCycle }) {
  const evaluation = evaluateCoolingCycle(cycle, useNow());
  const deadlineTime = formatTime(evaluation.deadline, useTimeZone());
  const badge = getCoolingBadge(evaluation);
  const elapsedRatio = Math.min(1, evaluation.elapsedMinutes / COOLING_MAX_MINUTES);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        {evaluation.status === 'running' ? (
          <AppText variant="figure">
            {`Reste ${formatDuration(COOLING_MAX_MINUTES - evaluation.elapsedMinutes)}`}
          </AppText>
        ) : (
          <AppText variant="figureSmall" color="danger">
            Délai dépassé
          </AppText>
        )}
        <Badge {...badge} />
      </View>
      <View className="h-2.5 overflow-hidden rounded-full bg-subtle">
        <View
          className="h-full min-w-2.5 rounded-full"
          style={{
            width: `${elapsedRatio * 100}%`,
            backgroundColor: colors[tones[badge.tone].color],
          }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color="muted">
          {`Écoulé : ${formatDuration(evaluation.elapsedMinutes)}`}
        </AppText>
        <AppText variant="caption" color="muted">
          {`${formatThreshold(COOLING_END_MAX_C)} avant ${deadlineTime}`}
        </AppText>
      </View>
    </View>
  );
}
