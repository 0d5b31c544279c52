import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import CheckCircle from '../../components/CheckCircle';
import ListRow from '../../components/ListRow';
import { countDaysBetween, getElapsedMinutes, type Instant } from '../../domain/businessDay';
import { formatCount, formatDuration } from '../../domain/frenchFormat';
import { ANOMALY_SOURCE_LABELS, ANOMALY_STATUS_LABELS } from '../../domain/frenchLabels';
import { getWallClock } from '../../domain/wallClock';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useRowOperation } from '../../hooks/useRows';
import type { Anomaly } from '../../services/api/types';
import { isUnsentAnomaly, type OpenAnomaly } from '../../services/selectors/anomalies';
import { SOURCE_TABLES } from '../../services/selectors/sourceAnomaly';
import { formatRelativeTime } from '../../utils/dateLabels';
import RecordMarks from '../records/RecordMarks';
import UnsentBadge from '../records/UnsentBadge';
import {
  ANOMALY_SOURCE_ICONS,
  ANOMALY_STATUS_STYLES,
  AWAITED_STEP_STYLES,
} from './anomalyAppearance';

/** A closed or withdrawn anomaly awaits nothing, so it has no other field. */
export interface AnomalyItem extends Partial<OpenAnomaly> {
  anomaly: Anomaly;
}

interface AnomalyRowProps {
  item: AnomalyItem;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress: (anomalyId: string) => void;
}

function formatAge(openedAt: Instant, now: Instant, timeZone: string): string {
  const minuteCount = getElapsedMinutes(openedAt, now);
  if (minuteCount >= minutesInDay) {
    const dayCount = countDaysBetween(
      getWallClock(openedAt, timeZone).date,
      getWallClock(now, timeZone).date,
    );
    return dayCount > 1 ? `il y a ${formatCount(dayCount, 'jour')}` : 'hier';
  }
  if (minuteCount >= minutesInHour) {
    return `il y a ${formatDuration(minuteCount - (minuteCount % minutesInHour))}`;
  }
  return minuteCount < 1 ? 'à l’instant' : `il y a ${formatDuration(minuteCount)}`;
}

export default function AnomalyRow({ item, isSelected, onPress }: AnomalyRowProps) {
  const { anomaly, awaitedStep, recheckDueAt } = item;
  const now = useNow();
  const timeZone = useTimeZone();
  // A derived anomaly has no operation of its own for RecordMarks to report.
  const hasUnsentSource = isUnsentAnomaly(anomaly) && anomaly.updatedAt === null;
  const sourceOperation = useRowOperation(SOURCE_TABLES[anomaly.sourceType], anomaly.sourceId);
  const rowProps = {
    icon: ANOMALY_SOURCE_ICONS[anomaly.sourceType],
    tone: awaitedStep
      ? AWAITED_STEP_STYLES[awaitedStep].tone
      : ANOMALY_STATUS_STYLES[anomaly.status].tone,
    title: anomaly.title,
    subtitle: anomaly.closedAt
      ? `${ANOMALY_STATUS_LABELS[anomaly.status]} ${formatRelativeTime(anomaly.closedAt, now, timeZone)}`
      : `${ANOMALY_SOURCE_LABELS[anomaly.sourceType]} · ${formatAge(anomaly.openedAt, now, timeZone)}`,
    children: (
      <>
        {recheckDueAt ? (
          <AppText variant="caption" font="medium" color="warning">
            {`Recontrôle ${formatRelativeTime(recheckDueAt, now, timeZone)}`}
          </AppText>
        ) : null}
        {hasUnsentSource ? (
          <View className="mt-1">
            <UnsentBadge isRefused={Boolean(sourceOperation?.errorCode)} />
          </View>
        ) : (
          <RecordMarks table="anomalies" record={anomaly} />
        )}
      </>
    ),
  };

  if (isSelected === undefined) {
    return <ListRow {...rowProps} onPress={() => onPress(anomaly.id)} />;
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress(anomaly.id)}
      className="active:opacity-60"
    >
      <ListRow {...rowProps} trailing={<CheckCircle isSelection isChecked={isSelected} />} />
    </Pressable>
  );
}
