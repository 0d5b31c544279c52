import upperFirst from 'lodash/upperFirst';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { ANOMALY_SOURCE_LABELS } from '../../domain/frenchLabels';
import type { AnomalySource } from '../../hooks/anomalies/useAnomalyDetails';
import { useOpenRecord } from '../../hooks/records/useOpenRecord';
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
  const author = anomaly.userId && `Par ${getUserName(anomaly.userId)}`;
  const subtitle = [author, ...(summary?.details ?? [])].filter(Boolean).join(' · ');

  return (
    <>
      <RowGroup>
        <ListRow
          icon={ANOMALY_SOURCE_ICONS[anomaly.sourceType]}
          tone={ANOMALY_STATUS_STYLES[anomaly.status].tone}
          title={anomaly.title}
          subtitle={upperFirst(subtitle) || ANOMALY_SOURCE_LABELS[anomaly.sourceType]}
          onPress={source && (() => openRecord(source.table, source.record.id))}
        />
        {measurement && (
          <View accessible className="flex-row items-center gap-3 py-2.5">
            <View className="flex-1">
              <AppText font="medium">{isEdited ? 'Après correction' : 'Valeur mesurée'}</AppText>
              <AppText variant="caption" color="muted">
                {measurement.limitsText}
              </AppText>
            </View>
            <AppText
              variant="figure"
              color={measurement.isWithinLimits ? 'ink' : 'danger'}
              isScaleLimited
            >
              {measurement.valueText}
            </AppText>
          </View>
        )}
        {summary?.reason ? <DetailRow label="Motif" value={summary.reason} /> : null}
      </RowGroup>
      {(isEdited || isDeleted) && (
        <Banner
          tone="neutral"
          icon={isDeleted ? Trash : Pencil}
          title={isDeleted ? 'Saisie supprimée.' : 'Saisie corrigée.'}
          message="L’anomalie garde le constat d’origine."
        />
      )}
    </>
  );
}
