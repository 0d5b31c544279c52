import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNameTables } from '../../hooks/records/useNameTables';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { AuditEvent } from '../../services/selectors/audit';
import { formatRelativeTime } from '../../utils/dateLabels';
import { listFieldChanges } from '../../utils/recordFields';
import { AUDIT_ACTION_LABELS, formatRecordTitle } from '../../utils/recordTitles';
import UnsentBadge from './UnsentBadge';

interface AuditEventRowProps {
  event: AuditEvent;
  hasRecordTitle?: boolean;
}

export default function AuditEventRow({ event, hasRecordTitle }: AuditEventRowProps) {
  const tables = useNameTables();
  const getUserName = useUserNames();
  const time = formatRelativeTime(event.at, useNow(), useTimeZone());
  const deletedFields =
    event.action === 'delete' ? listFieldChanges(event.recordType, event.after, {}, tables) : [];
  return (
    <View className="gap-1.5 py-3.5">
      <View>
        {hasRecordTitle && (
          <AppText variant="label" color="primary" numberOfLines={2}>
            {formatRecordTitle(event.recordType, event.after, tables)}
          </AppText>
        )}
        <AppText variant="strong">{`${AUDIT_ACTION_LABELS[event.action]} par ${getUserName(event.userId)}`}</AppText>
        <AppText variant="caption" color="muted">
          {[upperFirst(time), event.reason].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {listFieldChanges(event.recordType, event.before ?? {}, event.after, tables).map(
        ({ label, before, after }) => (
          <AppText key={label} color="muted">
            {event.isSuperseded ? `${label} : ${after} (non retenu), ` : `${label} : ${before} → `}
            <AppText variant="strong">
              {event.isSuperseded ? `${before} (conservé)` : after}
            </AppText>
          </AppText>
        ),
      )}
      {deletedFields.map(({ label, before }) => (
        <AppText key={label} color="muted">{`${label} : ${before}`}</AppText>
      ))}
      {event.isSuperseded && (
        <Badge
          tone="warning"
          label="Conflit : l’autre version est conservée"
          className="self-start"
        />
      )}
      {event.receivedAt === null && <UnsentBadge isRefused={event.isRefused} />}
    </View>
  );
}
