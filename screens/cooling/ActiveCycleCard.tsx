import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { COOLING_START_MIN_C } from '../../domain/cooling';
import { formatTemperature, formatTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { CoolingCycle } from '../../services/api/types';
import { EQUIPMENT_ICONS } from '../equipment/equipmentKinds';
import CoolingCountdown from './CoolingCountdown';
import CoolingMarks from './CoolingMarks';

export default function ActiveCycleCard({ cycle }: { cycle: CoolingCycle }) {
  const navigation = useNavigation();
  const start = `${formatTemperature(cycle.startTempC)} à ${formatTime(cycle.startAt, useTimeZone())}`;
  const isStartTooCold = cycle.startTempC < COOLING_START_MIN_C;
  return (
    <Card variant="rows" className="grow gap-1 pb-4 pt-1.5">
      <ListRow
        icon={EQUIPMENT_ICONS.cooling_cell}
        tone="info"
        title={cycle.product}
        subtitle={isStartTooCold ? `Début trop froid : ${start}` : `Début : ${start}`}
        subtitleColor={isStartTooCold ? 'danger' : 'muted'}
        onPress={() => navigation.navigate('CoolingDetail', { cycleId: cycle.id })}
      >
        <CoolingMarks cycle={cycle} />
      </ListRow>
      <View className="mt-auto gap-3">
        <CoolingCountdown cycle={cycle} />
        <Button
          label="Relever la fin"
          accessibilityLabel={`Relever la fin, ${cycle.product}`}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('CoolingEnd', { cycleId: cycle.id })}
        />
      </View>
    </Card>
  );
}
