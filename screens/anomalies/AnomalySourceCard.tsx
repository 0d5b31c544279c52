import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { ANOMALY_SOURCE_LABELS } from '../../domain/frenchLabels';
import type { AnomalySource } from '../../hooks/useAnomalyDetails';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useUserNames } from '../../hooks/useUsers';
import type { Anomaly } from '../../services/api/types';
import { ANOMALY_SOURCE_ICONS, ANOMALY_STATUS_STYLES } from './anomalyAppearance';
import { getSourceSummary } from './sourceSummary';

interface AnomalySourceCardProps {
  anomaly: Anomaly;
  source: AnomalySource | undefined;
}

/** The source record with its current value and limits. The anomaly's text keeps the original value. */
export default function AnomalySourceCard({ anomaly, source }: AnomalySourceCardProps) {
  const openRecord = useOpenRecord();
  const getUserName = useUserNames();
  const summary = source && getSourceSummary(source.record);
  const isDeleted = Boolean(source?.record.deletedAt);
  const isEdited = Boolean(source?.record.editedAt) && !isDeleted;
  const measurement = isDeleted ? null : summary?.measurement;
  const origin = anomaly.userId
    ? getUserName(anomaly.userId)
    : ANOMALY_SOURCE_LABELS[anomaly.sourceType];

  return (
    <>
      <RowGroup>
        <ListRow
          icon={ANOMALY_SOURCE_ICONS[anomaly.sourceType]}
          tone={ANOMALY_STATUS_STYLES[anomaly.status].tone}
          title={anomaly.title}
          subtitle={[origin, ...(summary?.details ?? [])].join(' · ')}
          trailing={
            measurement && (
              <View className="flex-row items-center">
                <AppText
                  variant="figureSmall"
                  color={measurement.isWithinLimits ? 'ink' : 'danger'}
                  isScaleLimited
                >
                  {measurement.figure}
                </AppText>
                <Icon icon={ChevronRight} color="muted" />
              </View>
            )
          }
          onPress={source && (() => openRecord(source.table, source.record.id))}
        />
      </RowGroup>
      {isEdited && (
        <Banner
          tone="info"
          icon={Pencil}
          title={measurement ? `Saisie corrigée : ${measurement.text}.` : 'Saisie corrigée.'}
          message="L’anomalie garde le constat d’origine."
        />
      )}
      {isDeleted && (
        <Banner
          tone="neutral"
          icon={Trash}
          title="Saisie supprimée."
          message="L’anomalie garde le constat d’origine."
        />
      )}
    </>
  );
}
