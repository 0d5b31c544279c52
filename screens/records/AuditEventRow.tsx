import upperFirst from 'lodash/upperFirst';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconSquare from '../../components/IconSquare';
import type { AuditAction } from '../../domain/enums';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import type { AuditEvent } from '../../services/selectors/audit';
import type { Tone } from '../../theme/tones';
import { formatRelativeTime } from '../../utils/dateLabels';
import { AUDIT_ACTION_LABELS } from '../../utils/recordTitles';
import AuditEventValues from './AuditEventValues';
import UnsentBadge from './UnsentBadge';

const ACTION_STYLES: Record<AuditAction, { icon: LucideIcon; tone: Tone }> = {
  create: { icon: Plus, tone: 'primary' },
  transition: { icon: Pencil, tone: 'primary' },
  edit: { icon: Pencil, tone: 'primary' },
  delete: { icon: Trash, tone: 'warning' },
  withdraw: { icon: Ban, tone: 'neutral' },
};

interface AuditEventRowProps {
  event: AuditEvent;
  /** Names the record, in a list that covers several. */
  recordTitle?: string;
  trailing?: ReactNode;
}

export default function AuditEventRow({ event, recordTitle, trailing }: AuditEventRowProps) {
  const getUserName = useUserNames();
  const time = formatRelativeTime(event.at, useNow(), useTimeZone());
  return (
    <View className="gap-2 py-3.5">
      <View className="flex-row items-center gap-3">
        <IconSquare {...ACTION_STYLES[event.action]} />
        <View className="flex-1">
          {recordTitle ? (
            <AppText variant="strong" numberOfLines={4}>
              {recordTitle}
            </AppText>
          ) : null}
          <AppText variant={recordTitle ? 'caption' : 'strong'}>
            {`${AUDIT_ACTION_LABELS[event.action]} par ${getUserName(event.userId)}`}
          </AppText>
          <AppText variant="caption" color="muted">
            {[upperFirst(time), event.reason].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {trailing}
      </View>
      <AuditEventValues event={event} />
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
