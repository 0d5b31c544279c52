import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import IconButton from '../../components/IconButton';
import StackHeader from '../../components/StackHeader';
import { useCoolingCommands } from '../../hooks/temperatures/useCooling';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { parseValidDecimal } from '../../utils/decimalInput';
import ProductStep, { type CoolingStartValues } from './ProductStep';
import StartTemperatureStep from './StartTemperatureStep';

export default function CoolingStartScreen() {
  const { closeWithSuccess } = useSaveFeedback();
  const { startCycle } = useCoolingCommands();
  const [step, setStep] = useState<'product' | 'temperature'>('product');
  const form = useForm<CoolingStartValues>({
    mode: 'onChange',
    defaultValues: { product: '', startTempC: '', startAt: null },
  });

  const submission = useFormSubmit(form, async ({ product, startTempC, startAt }) => {
    await startCycle(product.trim(), parseValidDecimal(startTempC), startAt);
    closeWithSuccess('Refroidissement lancé');
  });

  if (step === 'product') {
    return <ProductStep form={form} onContinue={() => setStep('temperature')} />;
  }
  return (
    <StartTemperatureStep
      control={form.control}
      submission={submission}
      header={
        <StackHeader
          isForm
          title={form.getValues('product').trim()}
          subtitle="Température à cœur au début"
          trailing={
            <IconButton
              icon={Pencil}
              label="Modifier le produit"
              onPress={() => setStep('product')}
            />
          }
        />
      }
    />
  );
}
