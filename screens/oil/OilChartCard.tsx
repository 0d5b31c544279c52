import { useMemo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import LineChart from '../../components/chart/LineChart';
import StatRow from '../../components/StatRow';
import type { DateRange } from '../../domain/businessDay';
import { formatCount, formatPercent, pluralizeNoun } from '../../domain/frenchFormat';
import { hasPolarPct, listBathLogs, POLAR_LIMIT_PCT, splitOilBaths } from '../../domain/oil';
import type { OilStatistics } from '../../domain/oilStatistics';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { OilLog } from '../../services/api/types';
import type { ChartData } from '../../utils/chartGeometry';
import { formatLitres } from '../../utils/oilLabels';

interface OilChartCardProps {
  logs: OilLog[];
  /** Must be memoized. */
  range: DateRange;
  statistics: OilStatistics<OilLog>;
}

/** Returns one line per bath and one marker per change. */
function buildChartData(logs: OilLog[], range: DateRange, timeZone: string): ChartData {
  const { pastBaths, currentBath } = splitOilBaths(logs);
  const segments = [...pastBaths, currentBath].map(bath =>
    listBathLogs(bath)
      .filter(hasPolarPct)
      .map(({ loggedAt, polarPct }) => ({
        at: loggedAt,
        value: polarPct,
        isAlert: polarPct >= POLAR_LIMIT_PCT,
      })),
  );
  const markers = pastBaths.map(bath => bath.endChange.loggedAt);
  return { range, timeZone, segments, markers, limits: { min: 0, max: POLAR_LIMIT_PCT } };
}

export default function OilChartCard({ logs, range, statistics }: OilChartCardProps) {
  const timeZone = useTimeZone();
  const data = useMemo(() => buildChartData(logs, range, timeZone), [logs, range, timeZone]);
  const { endedBaths, meanLifeDays, changedLitres } = statistics;
  return (
    <Card>
      <View>
        <AppText variant="strong">Composés polaires</AppText>
        <AppText variant="caption" color="muted">
          {`Limite à ${formatPercent(POLAR_LIMIT_PCT)} · un trait vertical par changement`}
        </AppText>
      </View>
      <LineChart
        data={data}
        label="Courbe des composés polaires"
        formatValue={formatPercent}
        formatTick={formatPercent}
        emptyMessage="Aucune mesure au testeur"
      />
      <View className="border-t border-border pt-3">
        <StatRow
          stats={[
            {
              label: 'durée moyenne',
              value: meanLifeDays === null ? '—' : formatCount(meanLifeDays, 'jour'),
            },
            {
              label: pluralizeNoun(endedBaths.length, 'changement'),
              value: String(endedBaths.length),
            },
            {
              label: 'huile neuve',
              value: changedLitres === null ? '—' : formatLitres(changedLitres),
            },
          ]}
        />
      </View>
    </Card>
  );
}
