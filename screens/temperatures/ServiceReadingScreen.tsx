import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import { getServiceLimits } from '../../domain/temperature';
import { useCloseReadingForm } from '../../hooks/temperatures/useCloseReadingForm';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useReadingCommands } from '../../hooks/temperatures/useReadings';
import type { ScreenProps } from '../../navigation/types';
import { formatServiceType } from '../../utils/temperatureLabels';
import DishSheet from './DishSheet';
import ReadingForm from './ReadingForm';

export default function ServiceReadingScreen({ route }: ScreenProps<'ServiceReading'>) {
  const [dish, setDish] = useState(route.params);
  const { addServiceReading } = useReadingCommands();
  const closeForm = useCloseReadingForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ReadingForm
      title={dish.product}
      subtitle={formatServiceType(dish.serviceType)}
      limits={getServiceLimits(dish.serviceType, useEstablishment())}
      isDishChanged={dish.product !== route.params.product}
      trailing={
        <IconButton icon={Pencil} label="Changer de plat" onPress={() => setIsSheetOpen(true)} />
      }
      onSave={async input => closeForm(await addServiceReading(dish, input))}
    >
      {isSheetOpen && (
        <DishSheet initialDish={dish} onConfirm={setDish} onClose={() => setIsSheetOpen(false)} />
      )}
    </ReadingForm>
  );
}
