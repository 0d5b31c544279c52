import { memo } from 'react';
import { Pressable } from 'react-native';
import AppText from '../../components/AppText';
import Grid from '../../components/Grid';
import IconSquare from '../../components/IconSquare';
import { MODULE_STYLES, type ModuleStyle } from '../../components/moduleStyles';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { RouteTarget } from '../../navigation/types';
import { shadows } from '../../theme/tokens';

const TILES: (ModuleStyle & { target: RouteTarget })[] = [
  { ...MODULE_STYLES.temperatures, target: { name: 'Tabs', params: { screen: 'Temperatures' } } },
  { ...MODULE_STYLES.oil, target: { name: 'Tabs', params: { screen: 'Oil' } } },
  { ...MODULE_STYLES.cleaning, target: { name: 'Tabs', params: { screen: 'Cleaning' } } },
  { ...MODULE_STYLES.receptions, target: { name: 'ReceptionList' } },
  { ...MODULE_STYLES.labels, target: { name: 'LabelList' } },
  { ...MODULE_STYLES.anomalies, target: { name: 'AnomalyList' } },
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
