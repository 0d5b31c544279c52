import { useState } from 'react';
import { useCloseReadingForm } from '../../hooks/temperatures/useCloseReadingForm';
import { useReadingCommands, useReadingName } from '../../hooks/temperatures/useReadings';
import type { TempReading } from '../../services/api/types';
import DishButton from './DishButton';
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
          <DishButton
            initialDish={{ product: product ?? '', serviceType }}
            isTypeFixed
            onConfirm={dish => setProduct(dish.product)}
          />
        )
      }
      onSave={async input =>
        closeForm(await editReading(reading, { ...input, product }, editReason), reading)
      }
    />
  );
}
