import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import { listSuggestions } from '../../utils/suggestions';

interface ProductFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  pastProducts: string[];
}

export default function ProductField<Values extends FieldValues>({
  control,
  name,
  label,
  pastProducts,
}: ProductFieldProps<Values>) {
  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      requiredMessage="Indiquez le nom du produit."
      getSuggestions={text => listSuggestions(pastProducts, text)}
    />
  );
}
