import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import StatRow from '../../components/StatRow';
import type { DateRange } from '../../domain/businessDay';
import { formatCount, formatPercent, pluralizeNoun } from '../../domain/frenchFormat';
import { hasPolarPct, POLAR_LIMIT_PCT } from '../../domain/oil';
import type { OilStatistics } from '../../domain/oilStatistics';
import type { OilLog } from '../../services/api/types';
import { formatLitres } from '../../utils/oilLabels';
import PolarChart from './PolarChart';
import VisualTimeline from './VisualTimeline';

interface OilChartCardProps {
  /** The logs of range, oldest first. */
  logs: OilLog[];
  range: DateRange;
  statistics: OilStatistics<OilLog>;
}

/** The period's percentages or, for a fryer that is judged by sight alone, its oil colours. */
export default function OilChartCard({ logs, range, statistics }: OilChartCardProps) {
  const { endedBaths, meanLifeDays, changedLitres } = statistics;
  const isMeasured = logs.some(hasPolarPct);
  return (
    <Card>
      <View>
        <AppText variant="strong">{isMeasured ? 'Composés polaires' : 'Aspect de l’huile'}</AppText>
        <AppText variant="caption" color="muted">
          {isMeasured
            ? `Limite à ${formatPercent(POLAR_LIMIT_PCT)} · un trait vertical par changement`
            : 'Derniers contrôles à l’œil et changements'}
        </AppText>
      </View>
      {isMeasured ? <PolarChart logs={logs} range={range} /> : <VisualTimeline logs={logs} />}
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
