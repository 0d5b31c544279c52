import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Grid from '../../components/Grid';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { COOLING_END_MAX_C, COOLING_MAX_MINUTES, COOLING_START_MIN_C } from '../../domain/cooling';
import { formatDuration, formatThreshold } from '../../domain/frenchFormat';
import { useCoolingCycles } from '../../hooks/temperatures/useCooling';
import { EQUIPMENT_ICONS } from '../equipment/equipmentKinds';
import ActiveCycleCard from './ActiveCycleCard';
import CoolingCycleRow from './CoolingCycleRow';

const PAST_CYCLE_COUNT = 5;
const COOLING_RULE = `Un plat doit passer de ${formatThreshold(COOLING_START_MIN_C)} à ${formatThreshold(COOLING_END_MAX_C)} à cœur en ${formatDuration(COOLING_MAX_MINUTES)} au plus.`;

/** The content of the Températures tab under « Refroidissement ». */
export default function CoolingSection() {
  const navigation = useNavigation();
  const { activeCycles, pastCycles } = useCoolingCycles();
  const startButton = (
    <Button
      label="Lancer un cycle"
      icon={Play}
      onPress={() => navigation.navigate('CoolingStart')}
    />
  );

  if (activeCycles.length === 0 && pastCycles.length === 0) {
    return (
      <EmptyState
        icon={EQUIPMENT_ICONS.cooling_cell}
        tone="info"
        title="Lancez votre premier refroidissement"
        message={`${COOLING_RULE} Impec suit le délai pour vous.`}
      >
        {startButton}
      </EmptyState>
    );
  }
  return (
    <>
      {startButton}
      {activeCycles.length > 0 && (
        <Grid phoneColumnCount={1} tabletColumnCount={2}>
          {activeCycles.map(cycle => (
            <ActiveCycleCard key={cycle.id} cycle={cycle} />
          ))}
        </Grid>
      )}
      {pastCycles.length > 0 && (
        <>
          <SectionHeader title="Derniers refroidissements" />
          <RowGroup>
            {pastCycles.slice(0, PAST_CYCLE_COUNT).map(cycle => (
              <CoolingCycleRow key={cycle.id} cycle={cycle} hasDate />
            ))}
          </RowGroup>
          <Button
            label="Voir tous les refroidissements"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('CoolingHistory')}
          />
        </>
      )}
    </>
  );
}
