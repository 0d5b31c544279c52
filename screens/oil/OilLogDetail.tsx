import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { getAnomalyId } from '../../domain/anomaly';
import { formatDateTime, formatPercent, formatTemperature } from '../../domain/frenchFormat';
import { OIL_VISUAL_LABELS } from '../../domain/frenchLabels';
import { evaluateOilCheck, isOilOverheated } from '../../domain/oil';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useFryer } from '../../hooks/oil/useFryers';
import { useUserNames } from '../../hooks/useUsers';
import type { OilLog } from '../../services/api/types';
import { formatLitres } from '../../utils/oilLabels';
import AnomalyLink from '../anomalies/AnomalyLink';
import RecordDetail from '../records/RecordDetail';
import RecordMarks from '../records/RecordMarks';
import EndedBathSection from './EndedBathSection';
import { OIL_STATUS_BADGES } from './oilAppearance';
import OilMeasurement from './OilMeasurement';
import OverheatBanner from './OverheatBanner';

export default function OilLogDetail({ log }: { log: OilLog }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const fryer = useFryer(log.fryerId);
  const isCheck = log.type === 'check';
  const marks = (
    <RecordMarks hasRefusalBanner table="oilLogs" record={log} recordedAt={log.loggedAt} />
  );

  return (
    <RecordDetail
      table="oilLogs"
      record={log}
      title={isCheck ? 'Contrôle de l’huile' : 'Changement d’huile'}
      subtitle={fryer?.name}
      onEdit={editReason => navigation.navigate('OilLogEdit', { oilLogId: log.id, editReason })}
    >
      {isCheck ? (
        <Card>
          <Badge {...OIL_STATUS_BADGES[evaluateOilCheck(log)]} className="self-start" />
          <OilMeasurement criteria={log} />
          {marks}
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            icon={RefreshCw}
            title="Nouveau bain"
            subtitle={
              log.volumeLitres === null
                ? 'Volume non renseigné'
                : `${formatLitres(log.volumeLitres)} d’huile neuve`
            }
          >
            {marks}
          </ListRow>
        </RowGroup>
      )}
      <OverheatBanner tempC={log.tempC} maxC={log.maxC} />
      {isCheck && <AnomalyLink anomalyId={getAnomalyId('oil', log.id)} />}
      <RowGroup>
        {log.visual !== null && (
          <DetailRow
            label={isCheck ? 'Aspect' : 'Aspect de l’ancienne huile'}
            value={OIL_VISUAL_LABELS[log.visual]}
            valueColor={isCheck && log.visual === 'bad' ? 'danger' : 'ink'}
          />
        )}
        {!isCheck && log.polarPct !== null && (
          <DetailRow label="Composés polaires avant" value={formatPercent(log.polarPct)} />
        )}
        {log.tempC !== null && (
          <DetailRow
            label="Température du bain"
            value={formatTemperature(log.tempC)}
            valueColor={isOilOverheated(log) ? 'warning' : 'ink'}
          />
        )}
        {log.isFiltered && <DetailRow label="Filtration" value="Oui" />}
        {log.isToppedUp && <DetailRow label="Appoint" value="Oui" />}
        {log.isOilChanged && <DetailRow label="Huile changée aussitôt" value="Oui" />}
        <DetailRow label="Date" value={formatDateTime(log.loggedAt, timeZone)} />
        <DetailRow label="Saisi par" value={getUserName(log.userId)} />
        {log.comment !== null && <DetailRow label="Commentaire" value={log.comment} />}
      </RowGroup>
      {!isCheck && <EndedBathSection change={log} />}
    </RecordDetail>
  );
}
