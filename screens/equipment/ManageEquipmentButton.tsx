import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings-2';
import Button from '../../components/Button';
import { useIsManager } from '../../hooks/useUsers';

/** Renders nothing for staff. */
export default function ManageEquipmentButton() {
  const navigation = useNavigation();
  if (!useIsManager()) {
    return null;
  }
  return (
    <Button
      label="Gérer les équipements"
      icon={Settings}
      variant="text"
      isCompact
      onPress={() => navigation.navigate('EquipmentList')}
    />
  );
}
