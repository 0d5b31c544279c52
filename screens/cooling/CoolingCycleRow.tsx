import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { evaluateCoolingCycle } from '../../domain/cooling';
import {
  formatDecimal,
  formatDuration,
  formatTemperature,
  formatTime,
} from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { CoolingCycle } from '../../services/api/types';
import { formatRelativeTime } from '../../utils/dateLabels';
import { getCoolingBadge } from './coolingBadges';
import CoolingMarks from './CoolingMarks';

interface CoolingCycleRowProps {
  cycle: CoolingCycle;
  /** For a list that has no title per day. */
  hasDate?: boolean;
}

export default function CoolingCycleRow({ cycle, hasDate }: CoolingCycleRowProps) {
  const navigation = useNavigation();
  const now = useNow();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const startTime = hasDate
    ? upperFirst(formatRelativeTime(cycle.startAt, now, timeZone))
    : formatTime(cycle.startAt, timeZone);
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
        {`${startTime} · ${getUserName(cycle.userId)}`}
      </AppText>
      <CoolingMarks cycle={cycle} />
    </ListRow>
  );
}
