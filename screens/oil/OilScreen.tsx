import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Grid from '../../components/Grid';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { formatCount } from '../../domain/frenchFormat';
import { useFryerStates } from '../../hooks/oil/useFryers';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useIsManager } from '../../hooks/useUsers';
import type { TabScreenProps } from '../../navigation/types';
import type { FryerState } from '../../services/selectors/oil';
import ManageEquipmentButton from '../equipment/ManageEquipmentButton';
import FryerCard from './FryerCard';
import LimitEstimateBanner from './LimitEstimateBanner';

function formatCheckProgress(states: FryerState[]): string {
  const expectedStates = states.filter(state => state.isCheckExpected);
  if (expectedStates.length === 0) {
    return states.length === 0 ? 'Aucune friteuse' : 'Rien à contrôler aujourd’hui';
  }
  const doneCount = expectedStates.filter(state => state.isCheckDone).length;
  return `${formatCount(doneCount, 'friteuse contrôlée', 'friteuses contrôlées')} sur ${expectedStates.length}`;
}

export default function OilScreen({ navigation }: TabScreenProps<'Oil'>) {
  const states = useFryerStates();
  const isManager = useIsManager();
  return (
    <Screen
      isWide
      refresh={usePullToRefresh()}
      header={
        <TabHeader
          overline={formatCheckProgress(states)}
          title="Huiles de friture"
          trailing={
            <IconButton
              icon={History}
              label="Historique des huiles"
              onPress={() => navigation.navigate('OilHistory')}
            />
          }
        />
      }
    >
      {states.length === 0 ? (
        <EmptyState
          icon={Droplet}
          tone="warning"
          title={isManager ? 'Ajoutez votre première friteuse' : 'Aucune friteuse à suivre'}
          message={
            isManager
              ? 'Impec suit l’âge de chaque bain et vous dit quand changer l’huile.'
              : 'Demandez à votre responsable d’ajouter les friteuses de la cuisine.'
          }
        >
          {isManager && (
            <Button
              label="Ajouter une friteuse"
              icon={Plus}
              onPress={() => navigation.navigate('EquipmentForm', { kind: 'fryer' })}
            />
          )}
        </EmptyState>
      ) : (
        <>
          <Grid phoneColumnCount={1} tabletColumnCount={2}>
            {states.map(state => (
              <View key={state.fryer.id} className="gap-3">
                <FryerCard state={state} />
                <LimitEstimateBanner state={state} subject={state.fryer.name} />
              </View>
            ))}
          </Grid>
          <ManageEquipmentButton />
        </>
      )}
    </Screen>
  );
}
