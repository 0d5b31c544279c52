import { useNavigation } from '@react-navigation/native';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useIsManager } from '../../hooks/useUsers';

export default function NoEquipmentState() {
  const navigation = useNavigation();
  const isManager = useIsManager();
  if (!isManager) {
    return (
      <EmptyState
        icon={Refrigerator}
        tone="info"
        title="Aucun équipement"
        message="Demandez à votre responsable d’ajouter les frigos et les congélateurs."
      />
    );
  }
  return (
    <EmptyState
      icon={Refrigerator}
      tone="info"
      title="Ajoutez votre premier équipement"
      message="Comptez vos frigos et vos congélateurs : leurs limites sont déjà réglées."
    >
      <Button label="Équiper ma cuisine" onPress={() => navigation.navigate('EquipmentSetup')} />
      <Button
        label="Ajouter un équipement"
        variant="secondary"
        onPress={() => navigation.navigate('EquipmentForm')}
      />
    </EmptyState>
  );
}
