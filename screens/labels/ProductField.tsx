import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import SuggestionChips from '../../components/SuggestionChips';
import { listSuggestions } from '../../utils/suggestions';

interface ProductFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  pastProducts: string[];
  onSelectSuggestion: (product: string) => void;
}

export default function ProductField<Values extends FieldValues>({
  control,
  name,
  label,
  pastProducts,
  onSelectSuggestion,
}: ProductFieldProps<Values>) {
  const typedText = useWatch({ control, name });
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={label}
        requiredMessage="Indiquez le nom du produit."
      />
      <SuggestionChips
        suggestions={listSuggestions(pastProducts, typedText)}
        onSelect={onSelectSuggestion}
      />
    </>
  );
}
