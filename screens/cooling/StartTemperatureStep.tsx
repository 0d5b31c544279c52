import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Keypad from '../../components/keypad/Keypad';
import KeypadDisplay, { type KeypadFeedback } from '../../components/keypad/KeypadDisplay';
import { useKeypadField } from '../../components/keypad/useKeypadField';
import Screen from '../../components/Screen';
import type { Submission } from '../../components/SubmitButton';
import { COOLING_START_LIMITS, COOLING_START_MIN_C } from '../../domain/cooling';
import { formatThreshold } from '../../domain/frenchFormat';
import { parseDecimal } from '../../utils/decimalInput';
import RecordTimeField from '../records/RecordTimeField';
import type { CoolingStartValues } from './ProductStep';

const TOO_COLD_FEEDBACK: KeypadFeedback = {
  tone: 'warning',
  message: `Sous ${formatThreshold(COOLING_START_MIN_C)}, le cycle échouera`,
};

interface StartTemperatureStepProps {
  header: ReactNode;
  control: Control<CoolingStartValues>;
  submission: Submission;
}

export default function StartTemperatureStep({
  header,
  control,
  submission,
}: StartTemperatureStepProps) {
  const field = useKeypadField(control, 'startTempC');
  const startTempC = parseDecimal(field.text);
  const isTooCold = startTempC !== null && startTempC < COOLING_START_MIN_C;
  return (
    <Screen
      header={header}
      footer={
        <>
          <Keypad onKeyPress={field.pressKey} />
          {!field.error && <ErrorBanner message={submission.errorMessage} />}
          <Button
            label="Lancer le cycle"
            icon={Play}
            isLoading={submission.isPending}
            onPress={submission.submitForm}
          />
        </>
      }
    >
      <KeypadDisplay
        field={field}
        limits={COOLING_START_LIMITS}
        feedback={isTooCold ? TOO_COLD_FEEDBACK : undefined}
      />
      <RecordTimeField control={control} name="startAt" labelSuffix="de début" />
    </Screen>
  );
}
