import { useMemo } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import LineChart from '../../components/chart/LineChart';
import StatRow from '../../components/StatRow';
import type { DateRange } from '../../domain/businessDay';
import {
  formatCount,
  formatDecimal,
  formatNumber,
  formatPercent,
  formatTemperature,
} from '../../domain/frenchFormat';
import { getReadingStats } from '../../domain/readingTrends';
import type { TemperatureLimits } from '../../domain/temperature';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { TempReading } from '../../services/api/types';
import { buildTemperatureChartData } from '../../utils/chartData';

interface TemperatureChartCardProps {
  limits: TemperatureLimits;
  range: DateRange;
  /** Oldest first. */
  readings: TempReading[];
}

export default function TemperatureChartCard({
  limits,
  range,
  readings,
}: TemperatureChartCardProps) {
  const timeZone = useTimeZone();
  const data = useMemo(
    () => buildTemperatureChartData(readings, limits, range, timeZone),
    [limits, range, readings, timeZone],
  );
  const stats = getReadingStats(readings);
  const alertCount = readings.filter(reading => reading.status === 'alert').length;

  return (
    <Card>
      <LineChart
        data={data}
        label={`Courbe des températures : ${formatCount(readings.length, 'relevé')}, ${formatCount(alertCount, 'alerte')}`}
        formatValue={formatTemperature}
        formatTick={value => `${formatNumber(value)}°`}
        emptyMessage="Aucun relevé sur cette période"
      />
      {stats && (
        <View className="border-t border-border pt-2.5">
          <StatRow
            stats={[
              { label: 'minimum', value: `${formatDecimal(stats.minC)}°` },
              { label: 'moyenne', value: `${formatDecimal(stats.meanC)}°` },
              { label: 'maximum', value: `${formatDecimal(stats.maxC)}°` },
              { label: 'conformes', value: formatPercent(stats.compliantPct) },
            ]}
          />
        </View>
      )}
    </Card>
  );
}
