import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import IconButton from '../../components/IconButton';
import StackHeader from '../../components/StackHeader';
import { COOLING_START_LIMITS } from '../../domain/cooling';
import { useTypoConfirmation } from '../../hooks/temperatures/useTypoConfirmation';
import { useCoolingCommands } from '../../hooks/temperatures/useCooling';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { parseValidDecimal } from '../../utils/decimalInput';
import ProductStep, { type CoolingStartValues } from './ProductStep';
import StartTemperatureStep from './StartTemperatureStep';

export default function CoolingStartScreen() {
  const { closeWithSuccess } = useSaveFeedback();
  const { startCycle } = useCoolingCommands();
  const confirmValue = useTypoConfirmation(COOLING_START_LIMITS);
  const [step, setStep] = useState<'product' | 'temperature'>('product');
  const form = useForm<CoolingStartValues>({
    defaultValues: { product: '', startTempC: '', startAt: null },
  });

  const submission = useFormSubmit(form, async values => {
    const startTempC = parseValidDecimal(values.startTempC);
    if (await confirmValue(startTempC)) {
      await startCycle(values.product.trim(), startTempC, values.startAt);
      closeWithSuccess('Refroidissement lancé');
    }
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
