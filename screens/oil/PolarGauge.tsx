import { View } from 'react-native';
import AppText from '../../components/AppText';
import { formatPercent } from '../../domain/frenchFormat';
import { MAX_POLAR_PCT } from '../../domain/limits';
import { POLAR_LIMIT_PCT, POLAR_WARNING_PCT } from '../../domain/oil';
import Gauge from './Gauge';

const SEGMENTS = [
  { size: POLAR_WARNING_PCT, backgroundClass: 'bg-gauge-ok' },
  { size: POLAR_LIMIT_PCT - POLAR_WARNING_PCT, backgroundClass: 'bg-gauge-warning' },
  { size: MAX_POLAR_PCT - POLAR_LIMIT_PCT, backgroundClass: 'bg-gauge-danger' },
];
/** A right-aligned box of this width is centred on the limit. */
const LIMIT_LABEL_WIDTH = `${200 * (1 - POLAR_LIMIT_PCT / MAX_POLAR_PCT)}%` as const;

export default function PolarGauge({ polarPct }: { polarPct: number | null }) {
  return (
    <View className="gap-1">
      <Gauge segments={SEGMENTS} ratio={polarPct === null ? null : polarPct / MAX_POLAR_PCT} />
      <View className="flex-row justify-between">
        <AppText aria-hidden variant="caption" color="muted">
          0
        </AppText>
        <AppText
          variant="caption"
          color="muted"
          className="absolute right-0 text-center"
          style={{ width: LIMIT_LABEL_WIDTH }}
        >
          {`Limite ${formatPercent(POLAR_LIMIT_PCT)}`}
        </AppText>
        <AppText aria-hidden variant="caption" color="muted">
          {MAX_POLAR_PCT}
        </AppText>
      </View>
    </View>
  );
}
