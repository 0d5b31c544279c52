import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import { useCloseReadingForm } from '../../hooks/temperatures/useCloseReadingForm';
import { useReadingCommands, useReadingName } from '../../hooks/temperatures/useReadings';
import type { TempReading } from '../../services/api/types';
import DishSheet from './DishSheet';
import ReadingForm from './ReadingForm';

interface ReadingEditFormProps {
  reading: TempReading;
  editReason: string;
}

export default function ReadingEditForm({ reading, editReason }: ReadingEditFormProps) {
  const { editReading } = useReadingCommands();
  const closeForm = useCloseReadingForm();
  const name = useReadingName(reading);
  const [product, setProduct] = useState(reading.product);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { serviceType } = reading;
  return (
    <ReadingForm
      title={product ?? name}
      subtitle="Modification du relevé"
      limits={reading}
      initialInput={reading}
      isDishChanged={product !== reading.product}
      trailing={
        serviceType && (
          <IconButton icon={Pencil} label="Changer de plat" onPress={() => setIsSheetOpen(true)} />
        )
      }
      onSave={async input =>
        closeForm(await editReading(reading, { ...input, product }, editReason), reading)
      }
    >
      {isSheetOpen && serviceType && (
        <DishSheet
          initialDish={{ product: product ?? '', serviceType }}
          isTypeFixed
          onConfirm={dish => setProduct(dish.product)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ReadingForm>
  );
}
