import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import Button from '../../components/Button';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SuggestionChips from '../../components/SuggestionChips';
import type { Instant } from '../../domain/businessDay';
import { useRecentCoolingProducts } from '../../hooks/temperatures/useCooling';
import { listSuggestions } from '../../utils/suggestions';

export interface CoolingStartValues {
  product: string;
  startTempC: string;
  startAt: Instant | null;
}

interface ProductStepProps {
  form: UseFormReturn<CoolingStartValues>;
  onContinue: () => void;
}

export default function ProductStep({ form, onContinue }: ProductStepProps) {
  const recentProducts = useRecentCoolingProducts();
  const typedProduct = useWatch({ control: form.control, name: 'product' });

  async function confirmProduct(): Promise<void> {
    if (await form.trigger('product')) {
      onContinue();
    }
  }

  function selectSuggestion(product: string): void {
    form.setValue('product', product, { shouldDirty: true });
    confirmProduct();
  }

  return (
    <Screen
      header={<StackHeader isForm title="Quel produit ?" subtitle="Nouveau refroidissement" />}
      footer={<Button label="Continuer" onPress={confirmProduct} />}
    >
      <FormTextField
        control={form.control}
        name="product"
        label="Produit"
        placeholder="Blanquette, fond de veau…"
        requiredMessage="Indiquez le produit à refroidir."
        autoFocus
        enterKeyHint="next"
        onChange={() => form.clearErrors('product')}
        onSubmitEditing={confirmProduct}
      />
      <SuggestionChips
        icon={History}
        suggestions={listSuggestions(recentProducts, typedProduct)}
        onSelect={selectSuggestion}
      />
    </Screen>
  );
}
