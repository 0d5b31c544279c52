import ChartLine from 'lucide-react-native/icons/chart-line';
import IconButton from '../../components/IconButton';
import { useCloseReadingForm } from '../../hooks/temperatures/useCloseReadingForm';
import { useEquipment } from '../../hooks/equipment/useEquipment';
import { useReadingCommands } from '../../hooks/temperatures/useReadings';
import type { ScreenProps } from '../../navigation/types';
import MissingEquipmentScreen from '../equipment/MissingEquipmentScreen';
import OutOfServiceBanner from '../equipment/OutOfServiceBanner';
import ReadingForm from './ReadingForm';

export default function ReadingEntryScreen({ navigation, route }: ScreenProps<'ReadingEntry'>) {
  const { equipmentId } = route.params;
  const equipment = useEquipment(equipmentId);
  const { addStorageReading } = useReadingCommands();
  const closeForm = useCloseReadingForm();
  if (!equipment) {
    return <MissingEquipmentScreen />;
  }
  return (
    <ReadingForm
      key={equipmentId}
      title={equipment.name}
      subtitle="Nouveau relevé"
      limits={equipment}
      startsNegative={equipment.kind === 'freezer'}
      trailing={
        <IconButton
          icon={ChartLine}
          label="Historique"
          onPress={() => navigation.popTo('EquipmentHistory', { equipmentId })}
        />
      }
      onSave={async input => closeForm(await addStorageReading(equipment, input))}
    >
      <OutOfServiceBanner equipmentId={equipmentId} />
    </ReadingForm>
  );
}
