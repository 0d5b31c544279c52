import type { UseFormReturn } from 'react-hook-form';
import type { EquipmentKind } from '../../domain/enums';
import type { TemperatureLimits } from '../../domain/temperature';
import { formatDecimalInput } from '../../utils/decimalInput';

export interface EquipmentFormValues {
  name: string;
  kind: EquipmentKind;
  minC: string;
  maxC: string;
}

export function setFormLimits(
  form: UseFormReturn<EquipmentFormValues>,
  { minC, maxC }: TemperatureLimits,
): void {
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  // The validation of minC reads maxC.
  form.setValue('maxC', formatDecimalInput(maxC), options);
  form.setValue('minC', formatDecimalInput(minC), options);
}
