import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useEquipmentList } from '../../hooks/equipment/useEquipment';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import { isOnTemperatureGrid } from '../../services/selectors/temperatures';
import EquipmentGroup from './EquipmentGroup';
import NoEquipmentState from './NoEquipmentState';

export default function EquipmentListScreen({ navigation }: ScreenProps<'EquipmentList'>) {
  const equipment = useEquipmentList();
  const isManager = useIsManager();
  const refresh = usePullToRefresh();
  const gridEquipment = equipment.filter(isOnTemperatureGrid);
  if (equipment.length === 0) {
    return (
      <Screen header={<StackHeader title="Équipements" />} refresh={refresh}>
        <NoEquipmentState />
      </Screen>
    );
  }

  return (
    <Screen
      refresh={refresh}
      header={
        <StackHeader
          title="Équipements"
          subtitle={isManager ? 'Touchez pour modifier' : undefined}
          trailing={
            isManager && (
              <IconButton
                icon={ListPlus}
                label="Ajouter plusieurs équipements"
                onPress={() => navigation.navigate('EquipmentSetup')}
              />
            )
          }
        />
      }
      footer={
        isManager && (
          <Button
            label="Ajouter un équipement"
            icon={Plus}
            onPress={() => navigation.navigate('EquipmentForm')}
          />
        )
      }
    >
      {!isManager && (
        <Banner
          tone="neutral"
          icon={Lock}
          message="Seul un responsable peut modifier les équipements."
        />
      )}
      <EquipmentGroup
        title="Températures"
        equipment={gridEquipment}
        action={
          isManager &&
          gridEquipment.length > 1 && (
            <Button
              label="Ordre"
              accessibilityLabel="Ordre de la tournée"
              icon={ArrowUpDown}
              variant="text"
              isCompact
              className="-my-2 -mr-3"
              onPress={() => navigation.navigate('RoundOrder')}
            />
          )
        }
      />
      <EquipmentGroup
        title="Friteuses"
        equipment={equipment.filter(({ active, kind }) => active && kind === 'fryer')}
      />
      <EquipmentGroup title="Désactivés" equipment={equipment.filter(({ active }) => !active)} />
    </Screen>
  );
}
