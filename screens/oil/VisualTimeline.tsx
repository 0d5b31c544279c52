import clsx from 'clsx';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { getBusinessDate } from '../../domain/businessDay';
import { OIL_LOG_TYPE_LABELS, OIL_VISUAL_LABELS } from '../../domain/frenchLabels';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { OilLog } from '../../services/api/types';
import { formatDatePattern, formatLongDate } from '../../utils/dateLabels';
import { OIL_SHADES } from './oilAppearance';

const MAX_LOG_COUNT = 28;

/** The oil's colour at the last checks, with the changes between them. logs is oldest first. */
export default function VisualTimeline({ logs }: { logs: OilLog[] }) {
  const timeZone = useTimeZone();
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {logs.slice(-MAX_LOG_COUNT).map(log => {
        const date = getBusinessDate(log.loggedAt, timeZone);
        const visual = log.type === 'check' ? log.visual : null;
        const label = visual ? OIL_VISUAL_LABELS[visual] : OIL_LOG_TYPE_LABELS.change;
        return (
          <View
            key={log.id}
            accessible
            role="img"
            aria-label={`${label}, ${formatLongDate(date)}`}
            className="w-[14.25%] items-center gap-0.5"
          >
            <View
              className={clsx(
                'h-8 w-8 items-center justify-center rounded-full',
                visual ? OIL_SHADES[visual].backgroundClass : 'bg-primary-soft',
              )}
            >
              {!visual && <Icon icon={RefreshCw} color="primary" size={16} />}
            </View>
            <AppText variant="tab" color="muted" isScaleLimited>
              {formatDatePattern(date, 'dd/MM')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
