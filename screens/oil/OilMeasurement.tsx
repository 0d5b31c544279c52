import { View } from 'react-native';
import AppText from '../../components/AppText';
import { formatPercent } from '../../domain/frenchFormat';
import { OIL_VISUAL_LABELS } from '../../domain/frenchLabels';
import { evaluateOilCheck, type OilCriteria } from '../../domain/oil';
import { OIL_FIGURE_COLORS } from './oilAppearance';
import PolarGauge from './PolarGauge';
import VisualGauge from './VisualGauge';

interface OilMeasurementProps {
  criteria: OilCriteria;
  /** Completes the caption, for example « hier ». */
  dateLabel?: string;
}

function getDisplay({ polarPct, visual }: OilCriteria) {
  if (polarPct !== null) {
    return {
      figure: formatPercent(polarPct),
      caption: 'de composés polaires',
      status: evaluateOilCheck({ polarPct, visual: null }),
      gauge: <PolarGauge polarPct={polarPct} />,
    };
  }
  if (visual !== null) {
    return {
      figure: OIL_VISUAL_LABELS[visual],
      caption: 'à l’œil',
      status: evaluateOilCheck({ polarPct, visual }),
      gauge: <VisualGauge visual={visual} />,
    };
  }
  return null;
}

/** The percentage on its gauge or, without one, the visual state on the scale of oil colours. */
export default function OilMeasurement({ criteria, dateLabel }: OilMeasurementProps) {
  const display = getDisplay(criteria);
  if (!display) {
    return null;
  }
  return (
    <View className="gap-1.5">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2.5">
        <AppText variant="figureLarge" color={OIL_FIGURE_COLORS[display.status]}>
          {display.figure}
        </AppText>
        <AppText variant="caption" color="muted" className="max-w-full">
          {dateLabel ? `${display.caption}, ${dateLabel}` : display.caption}
        </AppText>
      </View>
      {display.gauge}
    </View>
  );
}
