import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { useIsManager } from '../../hooks/useUsers';
import type { Equipment } from '../../services/api/types';
import OutOfServiceSwitch from './OutOfServiceSwitch';

/** A header button and the sheet of settings that it opens. */
export default function EquipmentMenu({ equipment }: { equipment: Equipment }) {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(): void {
    setIsOpen(false);
    navigation.navigate('EquipmentForm', { equipmentId: equipment.id }, { pop: true });
  }

  return (
    <>
      <IconButton
        icon={Settings}
        label="Réglages de l’équipement"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Réglages" subtitle={equipment.name} onClose={() => setIsOpen(false)}>
          <OutOfServiceSwitch equipmentId={equipment.id} />
          {isManager ? (
            <Button
              label="Modifier l’équipement"
              icon={Pencil}
              variant="secondary"
              onPress={openForm}
            />
          ) : (
            <Banner
              tone="neutral"
              icon={Lock}
              message="Seul un responsable peut modifier son nom et ses limites."
            />
          )}
        </Sheet>
      )}
    </>
  );
}
