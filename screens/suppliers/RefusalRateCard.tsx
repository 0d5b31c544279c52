import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ErrorState from '../../components/ErrorState';
import PeriodSelector from '../../components/PeriodSelector';
import { getTrailingRange } from '../../domain/businessDay';
import { formatCount, formatPercent } from '../../domain/frenchFormat';
import type { RefusalRate } from '../../domain/reception';
import { useToday } from '../../hooks/useNow';
import { useRefusalRate } from '../../hooks/traceability/useReceptions';
import { formatPeriod } from '../../utils/dateLabels';

function formatCounts({ refusedCount, receptionCount }: RefusalRate): string {
  return receptionCount === 0
    ? 'Aucune réception'
    : `${refusedCount} refus sur ${formatCount(receptionCount, 'réception')}`;
}

export default function RefusalRateCard({ supplierId }: { supplierId: string }) {
  const [dayCount, setDayCount] = useState(365);
  const range = getTrailingRange(useToday(), dayCount);
  const { rate, isLoading, error, refetch } = useRefusalRate(supplierId, range);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <>
      <PeriodSelector dayCounts={[30, 90, 365]} value={dayCount} onChange={setDayCount} />
      <Card variant="hero">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="heading" color="surface">
            Taux de refus
          </AppText>
          <AppText variant="figureLarge" color={rate.refusedCount > 0 ? 'accent' : 'surface'}>
            {rate.percent === null ? '—' : formatPercent(rate.percent)}
          </AppText>
        </View>
        <View className="h-2 overflow-hidden rounded-full bg-primary-track">
          <View className="h-2 rounded-full bg-accent" style={{ width: `${rate.percent ?? 0}%` }} />
        </View>
        <View>
          <AppText variant="strong" color="surface">
            {isLoading ? 'Calcul en cours…' : formatCounts(rate)}
          </AppText>
          <AppText variant="caption" color="primary-soft">
            {formatPeriod(range).toLowerCase()}
          </AppText>
        </View>
      </Card>
    </>
  );
}
