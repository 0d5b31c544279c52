import { useNavigation } from '@react-navigation/native';
import type { Equipment } from '../../services/api/types';

export function useOpenEquipmentHistory(): (equipment: Equipment) => void {
  const navigation = useNavigation();
  return ({ id, kind }) =>
    kind === 'fryer'
      ? navigation.navigate('FryerDetail', { fryerId: id })
      : navigation.navigate('EquipmentHistory', { equipmentId: id });
}
