import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { getServiceLimits } from '../../domain/temperature';
import { useCloseReadingForm } from '../../hooks/temperatures/useCloseReadingForm';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useReadingCommands } from '../../hooks/temperatures/useReadings';
import type { ScreenProps } from '../../navigation/types';
import { formatServiceType } from '../../utils/temperatureLabels';
import DishButton from './DishButton';
import ReadingForm from './ReadingForm';

export default function ServiceReadingScreen({ route }: ScreenProps<'ServiceReading'>) {
  const [dish, setDish] = useState(route.params);
  const { addServiceReading } = useReadingCommands();
  const closeForm = useCloseReadingForm();
  return (
    <ReadingForm
      title={dish.product}
      subtitle={formatServiceType(dish.serviceType)}
      limits={getServiceLimits(dish.serviceType, useEstablishment())}
      isDishChanged={!isEqual(dish, route.params)}
      trailing={<DishButton initialDish={dish} onConfirm={setDish} />}
      onSave={async input => closeForm(await addServiceReading(dish, input))}
    />
  );
}
