import { useController, type UseFormReturn } from 'react-hook-form';
import ChoiceChips from '../../components/ChoiceChips';
import { RECEPTION_CATEGORIES, type ReceptionCategory } from '../../domain/enums';
import { RECEPTION_CATEGORY_LABELS } from '../../domain/frenchLabels';
import { useRecentReceptions } from '../../hooks/traceability/useRecentReceptions';
import { CATEGORY_ICONS } from './receptionAppearance';
import {
  getBlankTemperature,
  getLastCategory,
  type ReceptionFormValues,
} from './receptionFormValues';
import SupplierField from './SupplierField';

const CATEGORY_CHOICES = RECEPTION_CATEGORIES.map(category => ({
  value: category,
  label: RECEPTION_CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

interface DeliveryFieldsProps {
  form: UseFormReturn<ReceptionFormValues>;
  isNew: boolean;
}

/** The supplier and the category, which follows the supplier until the user chooses one. */
export default function DeliveryFields({ form, isNew }: DeliveryFieldsProps) {
  const recentReceptions = useRecentReceptions();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'category',
    rules: { deps: 'tempC' },
  });

  function setCategory(category: ReceptionCategory): void {
    if (form.getValues('tempC') === getBlankTemperature(field.value)) {
      form.setValue('tempC', getBlankTemperature(category));
    }
    field.onChange(category);
  }

  function handleCategoryChoice(category: ReceptionCategory): void {
    setCategory(category);
    field.onBlur();
  }

  function handleSupplierChoice(supplierId: string | null): void {
    if (isNew && !fieldState.isTouched) {
      setCategory(getLastCategory(recentReceptions, supplierId));
    }
  }

  return (
    <>
      <SupplierField control={form.control} onSelect={handleSupplierChoice} />
      <ChoiceChips
        label="Catégorie"
        choices={CATEGORY_CHOICES}
        value={field.value}
        onChange={handleCategoryChoice}
      />
    </>
  );
}
