import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { memo } from 'react';
import { Pressable } from 'react-native';
import AppText from '../../components/AppText';
import Grid from '../../components/Grid';
import IconSquare from '../../components/IconSquare';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { RouteTarget } from '../../navigation/types';
import { shadows } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';

const TILES: { label: string; icon: LucideIcon; tone: Tone; target: RouteTarget }[] = [
  {
    label: 'Températures',
    icon: Thermometer,
    tone: 'info',
    target: { name: 'Tabs', params: { screen: 'Temperatures' } },
  },
  {
    label: 'Huiles',
    icon: Droplet,
    tone: 'warning',
    target: { name: 'Tabs', params: { screen: 'Oil' } },
  },
  {
    label: 'Nettoyage',
    icon: SprayCan,
    tone: 'primary',
    target: { name: 'Tabs', params: { screen: 'Cleaning' } },
  },
  { label: 'Réceptions', icon: Truck, tone: 'primary', target: { name: 'ReceptionList' } },
  { label: 'Étiquettes', icon: Tag, tone: 'success', target: { name: 'LabelList' } },
  { label: 'Anomalies', icon: TriangleAlert, tone: 'danger', target: { name: 'AnomalyList' } },
];

function ModuleTiles() {
  const openTarget = useOpenTarget();
  return (
    <Grid phoneColumnCount={3} tabletColumnCount={6}>
      {TILES.map(({ label, icon, tone, target }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => openTarget(target)}
          style={shadows.card}
          className="items-center gap-2 rounded-card bg-surface py-3 active:opacity-60"
        >
          <IconSquare icon={icon} tone={tone} />
          <AppText variant="badge" isScaleLimited>
            {label}
          </AppText>
        </Pressable>
      ))}
    </Grid>
  );
}

export default memo(ModuleTiles);
