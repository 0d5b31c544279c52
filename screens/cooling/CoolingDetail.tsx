import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import StatRow from '../../components/StatRow';
import { getAnomalyId } from '../../domain/anomaly';
import {
  COOLING_START_MIN_C,
  evaluateCoolingCycle,
  type CoolingFailureCause,
} from '../../domain/cooling';
import { formatCoolingCauses } from '../../domain/coolingAnomaly';
import { formatDateTime, formatDuration, formatTemperature } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import type { CoolingCycle } from '../../services/api/types';
import type { ColorName } from '../../theme/tokens';
import AnomalyLink from '../anomalies/AnomalyLink';
import RecordDetail from '../records/RecordDetail';
import { getCoolingBadge } from './coolingBadges';
import CoolingCountdown from './CoolingCountdown';
import CoolingMarks from './CoolingMarks';

export default function CoolingDetail({ cycle }: { cycle: CoolingCycle }) {
  const navigation = useNavigation<ScreenProps<'CoolingDetail'>['navigation']>();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const now = useNow();
  const evaluation = evaluateCoolingCycle(cycle, now);
  const isStartTooCold = cycle.startTempC < COOLING_START_MIN_C;

  function getStatColor(cause: CoolingFailureCause): ColorName {
    return evaluation.causes.includes(cause) ? 'danger' : 'ink';
  }

  return (
    <RecordDetail
      table="coolingCycles"
      record={cycle}
      title={cycle.product}
      subtitle="Refroidissement rapide"
      onEdit={editReason => navigation.navigate('CoolingEdit', { cycleId: cycle.id, editReason })}
    >
      {cycle.endTempC === null ? (
        <Card>
          <CoolingCountdown cycle={cycle} />
          <CoolingMarks hasRefusalBanner cycle={cycle} />
          <Button
            label="Relever la fin"
            onPress={() => navigation.replace('CoolingEnd', { cycleId: cycle.id })}
          />
        </Card>
      ) : (
        <Card>
          <Badge {...getCoolingBadge(evaluation)} className="self-start" />
          <StatRow
            stats={[
              {
                label: 'au début',
                value: formatTemperature(cycle.startTempC),
                color: getStatColor('start_too_cold'),
              },
              {
                label: 'à la fin',
                value: formatTemperature(cycle.endTempC),
                color: getStatColor('end_too_warm'),
              },
              {
                label: 'durée',
                value: formatDuration(evaluation.elapsedMinutes),
                color: getStatColor('deadline_exceeded'),
              },
            ]}
          />
          <CoolingMarks hasRefusalBanner cycle={cycle} />
        </Card>
      )}
      {evaluation.status === 'failed' && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`${upperFirst(formatCoolingCauses(cycle, now))}.`}
        />
      )}
      <AnomalyLink anomalyId={getAnomalyId('cooling', cycle.id)} />
      <RowGroup>
        {cycle.endTempC === null && (
          <DetailRow
            label={isStartTooCold ? 'Début trop froid' : 'À cœur au début'}
            value={formatTemperature(cycle.startTempC)}
            valueColor={isStartTooCold ? 'danger' : 'ink'}
          />
        )}
        <DetailRow label="Début" value={formatDateTime(cycle.startAt, timeZone)} />
        <DetailRow label="Lancé par" value={getUserName(cycle.userId)} />
        {cycle.endAt !== null && (
          <DetailRow label="Fin" value={formatDateTime(cycle.endAt, timeZone)} />
        )}
        {cycle.endedBy !== null && (
          <DetailRow label="Terminé par" value={getUserName(cycle.endedBy)} />
        )}
      </RowGroup>
    </RecordDetail>
  );
}
