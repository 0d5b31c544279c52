import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { evaluateCoolingCycle } from '../../domain/cooling';
import { formatDecimal, formatDuration, formatTemperature } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import type { CoolingCycle } from '../../services/api/types';
import { formatRelativeTime } from '../../utils/dateLabels';
import { getCoolingBadge } from './coolingBadges';
import CoolingMarks from './CoolingMarks';

export default function CoolingCycleRow({ cycle }: { cycle: CoolingCycle }) {
  const navigation = useNavigation();
  const now = useNow();
  const evaluation = evaluateCoolingCycle(cycle, now);
  const summary =
    cycle.endTempC === null
      ? `${formatTemperature(cycle.startTempC)}, fin non relevée`
      : `De ${formatDecimal(cycle.startTempC)} à ${formatTemperature(cycle.endTempC)} en ${formatDuration(evaluation.elapsedMinutes)}`;
  return (
    <ListRow
      title={cycle.product}
      subtitle={summary}
      subtitleColor="ink"
      trailing={<Badge {...getCoolingBadge(evaluation)} />}
      onPress={() => navigation.navigate('CoolingDetail', { cycleId: cycle.id })}
    >
      <AppText variant="caption" color="muted">
        {upperFirst(formatRelativeTime(cycle.startAt, now, useTimeZone()))}
      </AppText>
      <CoolingMarks cycle={cycle} />
    </ListRow>
  );
}
