import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import Badge from '../../components/Badge';
import LoadBoundary from '../../components/LoadBoundary';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { ANOMALY_STATUS_LABELS } from '../../domain/frenchLabels';
import { useOpenAnomalies } from '../../hooks/anomalies/useAnomalies';
import { useAnomalyDetails } from '../../hooks/anomalies/useAnomalyDetails';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { Anomaly } from '../../services/api/types';
import { formatRelativeTime } from '../../utils/dateLabels';
import MissedTaskActions from '../cleaning/MissedTaskActions';
import OilChangeBanner from '../oil/OilChangeBanner';
import AuditHistory from '../records/AuditHistory';
import RecordActions from '../records/RecordActions';
import RefusedOperationBanner from '../records/RefusedOperationBanner';
import AnomalyActions from './AnomalyActions';
import { ANOMALY_STATUS_STYLES } from './anomalyAppearance';
import AnomalySourceCard from './AnomalySourceCard';
import AnomalyTimeline from './AnomalyTimeline';
import FailedRecheckBanner from './FailedRecheckBanner';
import RecheckBanner from './RecheckBanner';
import UnsentAlertBanner from './UnsentAlertBanner';

export default function AnomalyDetail({ anomaly }: { anomaly: Anomaly }) {
  const navigation = useNavigation();
  const { id: anomalyId, equipmentId } = anomaly;
  const { status, source, actions, recheckReading, hasFailedRecheck } = useAnomalyDetails(anomaly);
  const openItem = useOpenAnomalies().find(item => item.anomaly.id === anomalyId);
  const isOpen = anomaly.status === 'open';

  return (
    <Screen
      refresh={usePullToRefresh()}
      header={
        <StackHeader
          title="Anomalie"
          subtitle={upperFirst(formatRelativeTime(anomaly.openedAt, useNow(), useTimeZone()))}
          trailing={
            <Badge
              {...ANOMALY_STATUS_STYLES[anomaly.status]}
              label={ANOMALY_STATUS_LABELS[anomaly.status]}
            />
          }
        />
      }
      footer={isOpen && <AnomalyActions anomalies={[anomaly]} />}
    >
      <RefusedOperationBanner table="anomalies" recordId={anomalyId} />
      <LoadBoundary status={status}>
        {source && <RefusedOperationBanner table={source.table} recordId={source.record.id} />}
        <AnomalySourceCard anomaly={anomaly} source={source} />
        {isOpen && <UnsentAlertBanner anomaly={anomaly} />}
        {equipmentId !== null && openItem?.recheckDueAt ? (
          <RecheckBanner equipmentId={equipmentId} dueAt={openItem.recheckDueAt} />
        ) : null}
        {equipmentId !== null && isOpen && hasFailedRecheck && (
          <FailedRecheckBanner equipmentId={equipmentId} />
        )}
        {equipmentId !== null && isOpen && anomaly.sourceType === 'oil' && (
          <OilChangeBanner fryerId={equipmentId} />
        )}
        {anomaly.sourceType === 'cleaning' && <MissedTaskActions anomaly={anomaly} />}
        <SectionHeader title="Suivi" />
        <AnomalyTimeline
          anomaly={anomaly}
          hasSource={source !== undefined}
          actions={actions}
          recheckReading={recheckReading}
          awaitedStep={openItem?.awaitedStep}
        />
        {anomaly.sourceType === 'manual' && (
          <>
            <AuditHistory table="anomalies" recordId={anomalyId} />
            <RecordActions
              table="anomalies"
              record={anomaly}
              onEdit={editReason => navigation.navigate('AnomalyReport', { anomalyId, editReason })}
            />
          </>
        )}
      </LoadBoundary>
    </Screen>
  );
}
