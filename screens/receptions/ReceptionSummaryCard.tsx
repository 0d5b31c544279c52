import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { ALERT_STYLE, COMPLIANT_STYLE } from '../../components/badgeStyles';
import Card from '../../components/Card';
import IconSquare from '../../components/IconSquare';
import { formatTemperature, formatThreshold } from '../../domain/frenchFormat';
import { RECEPTION_CATEGORY_LABELS, RECEPTION_DECISION_LABELS } from '../../domain/frenchLabels';
import { isDeliveryTooWarm } from '../../domain/reception';
import type { Reception } from '../../services/api/types';
import RecordMarks from '../records/RecordMarks';
import { DECISION_BADGES } from './receptionAppearance';

const TOO_WARM_BADGE = { ...ALERT_STYLE, label: 'Trop chaud' };
const COMPLIANT_BADGE = { ...COMPLIANT_STYLE, label: 'Conforme' };

export default function ReceptionSummaryCard({ reception }: { reception: Reception }) {
  const { decision, category, tempC, maxC, reason } = reception;
  const { icon, tone } = DECISION_BADGES[decision];
  const isTooWarm = isDeliveryTooWarm(reception);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="heading" color={tone}>
            {RECEPTION_DECISION_LABELS[decision]}
          </AppText>
          <AppText variant="caption" color="muted">
            {RECEPTION_CATEGORY_LABELS[category]}
          </AppText>
        </View>
      </View>
      {tempC !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View>
            <AppText variant="figureLarge" color={isTooWarm ? 'danger' : 'ink'}>
              {formatTemperature(tempC)}
            </AppText>
            <AppText variant="caption" color="muted">
              {maxC === null ? 'Sans limite' : `Limite : ${formatThreshold(maxC)}`}
            </AppText>
          </View>
          {maxC !== null && <Badge {...(isTooWarm ? TOO_WARM_BADGE : COMPLIANT_BADGE)} />}
        </View>
      )}
      {reason ? <AppText>{`Motif : ${reason}`}</AppText> : null}
      <RecordMarks
        hasRefusalBanner
        table="receptions"
        record={reception}
        recordedAt={reception.receivedAt}
      />
    </Card>
  );
}
