import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import SectionHeader from '../../components/SectionHeader';
import { useCommand } from '../../hooks/useCommand';
import { useEquipmentCommands } from '../../hooks/equipment/useEquipment';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useDevice } from '../../hooks/useServices';
import type { Equipment } from '../../services/api/types';
import OutOfServiceSwitch from './OutOfServiceSwitch';

/** The changes of state, which apply at once and apart from the form. */
export default function EquipmentStateSection({ equipment }: { equipment: Equipment }) {
  const { setEquipmentActive } = useEquipmentCommands();
  const { showSuccess } = useSaveFeedback();
  const { dialogs } = useDevice();

  const deactivation = useCommand(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Désactiver cet équipement ?',
      message:
        'Il ne sera plus à contrôler. Son historique est conservé, et vous pourrez le réactiver.',
      confirmLabel: 'Désactiver',
      isDestructive: true,
    });
    if (isConfirmed) {
      await setEquipmentActive(equipment, false);
      showSuccess('Équipement désactivé');
    }
  });

  const reactivation = useCommand(async () => {
    await setEquipmentActive(equipment, true);
    showSuccess('Équipement réactivé');
  });

  return (
    <>
      <SectionHeader title="État" caption={equipment.active ? undefined : 'Désactivé'} />
      {equipment.active ? (
        <>
          <OutOfServiceSwitch equipmentId={equipment.id} />
          <ErrorBanner message={deactivation.errorMessage} />
          <Button
            label="Désactiver"
            icon={Archive}
            variant="dangerSecondary"
            isCompact
            onPress={deactivation.runCommand}
          />
        </>
      ) : (
        <>
          <ErrorBanner message={reactivation.errorMessage} />
          <Button
            label="Réactiver"
            icon={ArchiveRestore}
            variant="secondary"
            isCompact
            onPress={reactivation.runCommand}
          />
        </>
      )}
    </>
  );
}
