import { View } from 'react-native';
import AppText from '../../components/AppText';
import { OIL_VISUALS, type OilVisual } from '../../domain/enums';
import Gauge from './Gauge';
import { OIL_SHADES } from './oilAppearance';

const SEGMENTS = OIL_VISUALS.map(visual => ({ ...OIL_SHADES[visual], size: 1 }));

export default function VisualGauge({ visual }: { visual: OilVisual }) {
  const ratio = (OIL_VISUALS.indexOf(visual) + 0.5) / OIL_VISUALS.length;
  return (
    <View aria-hidden className="gap-1">
      <Gauge segments={SEGMENTS} ratio={ratio} />
      <View className="flex-row">
        {SEGMENTS.map(({ label }) => (
          <AppText key={label} variant="caption" color="muted" className="flex-1 text-center">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
