import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { ANOMALY_STATUS_LABELS } from '../../domain/frenchLabels';
import { useAnomaly, useOpenAnomalies } from '../../hooks/anomalies/useAnomalies';
import { tones } from '../../theme/tones';
import { ANOMALY_STATUS_STYLES, AWAITED_STEP_STYLES } from './anomalyAppearance';

/** A card that opens an anomaly of any age. It renders nothing when anomalyId names none. */
export default function AnomalyLink({ anomalyId }: { anomalyId: string }) {
  const navigation = useNavigation();
  const { anomaly } = useAnomaly(anomalyId);
  const openAnomaly = useOpenAnomalies().find(item => item.anomaly.id === anomalyId);
  if (!anomaly) {
    return null;
  }
  const step = openAnomaly && AWAITED_STEP_STYLES[openAnomaly.awaitedStep];
  return (
    <RowGroup>
      <ListRow
        {...ANOMALY_STATUS_STYLES[anomaly.status]}
        title={`Anomalie ${ANOMALY_STATUS_LABELS[anomaly.status].toLowerCase()}`}
        subtitle={step?.label ?? anomaly.title}
        subtitleColor={step && tones[step.tone].color}
        onPress={() => navigation.navigate('AnomalyDetail', { anomalyId })}
      />
    </RowGroup>
  );
}
