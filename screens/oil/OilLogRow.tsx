import { StackActions, useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import Flame from 'lucide-react-native/icons/flame';
import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo } from 'react';
import AppText from '../../components/AppText';
import Badge, { type BadgeProps } from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatTemperature, formatTime } from '../../domain/frenchFormat';
import { OIL_LOG_TYPE_LABELS } from '../../domain/frenchLabels';
import { evaluateOilCheck, isOilOverheated } from '../../domain/oil';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useFryer } from '../../hooks/oil/useFryers';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { OilLog } from '../../services/api/types';
import { formatRelativeTime } from '../../utils/dateLabels';
import { formatLitres, listCriteriaLabels } from '../../utils/oilLabels';
import RecordMarks from '../records/RecordMarks';
import { OIL_STATUS_BADGES } from './oilAppearance';
import StatusLine from './StatusLine';

const CHANGE_BADGE: BadgeProps = { label: 'Changée', tone: 'primary', icon: RefreshCw };

interface OilLogRowProps {
  log: OilLog;
  /** For a list of all fryers by day: the title is the fryer's name, and the date is omitted. */
  hasFryerName?: boolean;
}

function formatSummary(log: OilLog): string {
  if (log.type === 'check') {
    return upperFirst(listCriteriaLabels(log).join(' · '));
  }
  const label = OIL_LOG_TYPE_LABELS.change;
  return log.volumeLitres === null ? label : `${label} · ${formatLitres(log.volumeLitres)}`;
}

function OilLogRow({ log, hasFryerName }: OilLogRowProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const now = useNow();
  const getUserName = useUserNames();
  const fryerName = useFryer(log.fryerId)?.name ?? 'Friteuse';
  const time = hasFryerName
    ? formatTime(log.loggedAt, timeZone)
    : upperFirst(formatRelativeTime(log.loggedAt, now, timeZone));
  const maintenanceLabels = compact([log.isFiltered && 'filtration', log.isToppedUp && 'appoint']);
  const badge = log.type === 'check' ? OIL_STATUS_BADGES[evaluateOilCheck(log)] : CHANGE_BADGE;

  /** navigate would replace the detail of a change, which lists these rows too. */
  function openDetail(): void {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('OilLogDetail', { oilLogId: log.id }));
    }
  }

  return (
    <ListRow
      title={hasFryerName ? fryerName : formatSummary(log)}
      subtitle={hasFryerName ? formatSummary(log) : undefined}
      subtitleColor="ink"
      trailing={<Badge {...badge} />}
      onPress={openDetail}
    >
      <AppText variant="caption" color="muted">
        {`${time} · ${getUserName(log.userId)}`}
      </AppText>
      {maintenanceLabels.length > 0 && (
        <StatusLine
          icon={log.isFiltered ? Funnel : Plus}
          color="muted"
          text={upperFirst(maintenanceLabels.join(' et '))}
        />
      )}
      {log.tempC !== null && isOilOverheated(log) && (
        <StatusLine
          icon={Flame}
          color="warning"
          text={`Trop chaud : ${formatTemperature(log.tempC)}`}
        />
      )}
      <RecordMarks table="oilLogs" record={log} recordedAt={log.loggedAt} />
    </ListRow>
  );
}

export default memo(OilLogRow);
