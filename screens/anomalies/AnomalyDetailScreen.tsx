import { useAnomalies } from '../../hooks/anomalies/useAnomalies';
import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import AnomalyDetail from './AnomalyDetail';

export default function AnomalyDetailScreen({ route }: ScreenProps<'AnomalyDetail'>) {
  const { anomalyId } = route.params;
  // RecordLoader knows the stored anomalies only, not the derived ones.
  const recentAnomaly = useAnomalies().find(anomaly => anomaly.id === anomalyId);
  return recentAnomaly ? (
    <AnomalyDetail anomaly={recentAnomaly} />
  ) : (
    <RecordLoader table="anomalies" recordId={anomalyId}>
      {anomaly => <AnomalyDetail anomaly={anomaly} />}
    </RecordLoader>
  );
}
