import sortBy from 'lodash/sortBy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { View } from 'react-native';
import Card from '../../components/Card';
import type { Instant } from '../../domain/businessDay';
import { formatTemperature } from '../../domain/frenchFormat';
import { useOpenRecord } from '../../hooks/records/useOpenRecord';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { Anomaly, CorrectiveAction, TempReading } from '../../services/api/types';
import type { AwaitedStep } from '../../services/selectors/anomalies';
import { formatActionTitle } from '../../utils/actionLabels';
import { formatRelativeTime } from '../../utils/dateLabels';
import PhotoThumbnail from '../photos/PhotoThumbnail';
import RecordMarks from '../records/RecordMarks';
import UnsentMark from '../records/UnsentMark';
import { ANOMALY_STATUS_STYLES, AWAITED_STEP_STYLES } from './anomalyAppearance';
import { CORRECTIVE_ACTION_ICONS } from './correctiveActionChoices';
import TimelineStep, { type TimelineStepProps } from './TimelineStep';

interface TimelineEvent extends Omit<TimelineStepProps, 'caption' | 'isLast'> {
  id: string;
  at: Instant;
  userId: string | null;
}

function buildOpeningEvent({ title, description, openedAt, userId }: Anomaly): TimelineEvent {
  return {
    ...ANOMALY_STATUS_STYLES.open,
    id: 'opening',
    at: openedAt,
    userId,
    title: 'Anomalie ouverte',
    description: description === title ? undefined : description,
  };
}

function buildActionEvent(action: CorrectiveAction, onPress: () => void): TimelineEvent {
  const { id, at, userId, type, description, photoKey } = action;
  return {
    id,
    at,
    userId,
    icon: CORRECTIVE_ACTION_ICONS[type],
    tone: 'primary',
    title: formatActionTitle(type),
    description,
    children: (
      <>
        {photoKey !== null && (
          <View className="mt-2">
            <PhotoThumbnail photoKey={photoKey} />
          </View>
        )}
        <RecordMarks table="correctiveActions" record={action} recordedAt={at} />
      </>
    ),
    onPress,
  };
}

function buildRecheckEvent(reading: TempReading, onPress: () => void): TimelineEvent {
  const { id, takenAt, userId, status, tempC } = reading;
  return {
    id,
    at: takenAt,
    userId,
    icon: Thermometer,
    tone: status === 'ok' ? 'success' : 'danger',
    title: `Recontrôle ${status === 'ok' ? 'conforme' : 'non conforme'} à ${formatTemperature(tempC)}`,
    children: <RecordMarks table="tempReadings" record={reading} recordedAt={takenAt} />,
    onPress,
  };
}

function buildClosingEvent({ id, closedBy }: Anomaly, closedAt: Instant): TimelineEvent {
  return {
    ...ANOMALY_STATUS_STYLES.closed,
    id: 'closing',
    at: closedAt,
    userId: closedBy,
    title: 'Anomalie clôturée',
    children: <UnsentMark table="anomalies" rowId={id} />,
  };
}

function buildWithdrawalEvent(withdrawnAt: Instant, hasSource: boolean): TimelineEvent {
  return {
    ...ANOMALY_STATUS_STYLES.withdrawn,
    id: 'withdrawal',
    at: withdrawnAt,
    userId: null,
    title: 'Anomalie annulée',
    description: hasSource
      ? 'La saisie avait été faite à temps, sur un téléphone hors ligne.'
      : 'La tâche n’était pas à faire : cuisine fermée ou plan modifié.',
  };
}

interface AnomalyTimelineProps {
  anomaly: Anomaly;
  /** False for a withdrawn anomaly whose task was not due. */
  hasSource: boolean;
  actions: CorrectiveAction[];
  recheckReading: TempReading | undefined;
  /** undefined once the anomaly is closed or withdrawn. */
  awaitedStep: AwaitedStep | undefined;
}

export default function AnomalyTimeline({
  anomaly,
  hasSource,
  actions,
  recheckReading,
  awaitedStep,
}: AnomalyTimelineProps) {
  const now = useNow();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const openRecord = useOpenRecord();

  const laterEvents = actions.map(action =>
    buildActionEvent(action, () => openRecord('correctiveActions', action.id)),
  );
  if (recheckReading) {
    laterEvents.push(
      buildRecheckEvent(recheckReading, () => openRecord('tempReadings', recheckReading.id)),
    );
  }
  if (anomaly.closedAt) {
    laterEvents.push(
      anomaly.status === 'withdrawn'
        ? buildWithdrawalEvent(anomaly.closedAt, hasSource)
        : buildClosingEvent(anomaly, anomaly.closedAt),
    );
  }
  const events = [buildOpeningEvent(anomaly), ...sortBy(laterEvents, 'at')];

  return (
    <Card>
      <View>
        {events.map(({ id, at, userId, ...stepProps }, index) => (
          <TimelineStep
            key={id}
            {...stepProps}
            caption={`${getUserName(userId)} · ${formatRelativeTime(at, now, timeZone)}`}
            isLast={!awaitedStep && index === events.length - 1}
          />
        ))}
        {awaitedStep && (
          <TimelineStep
            isLast
            icon={Hourglass}
            tone="neutral"
            title={AWAITED_STEP_STYLES[awaitedStep].label}
            caption="Prochaine étape"
          />
        )}
      </View>
    </Card>
  );
}
