import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Keypad from '../../components/keypad/Keypad';
import KeypadDisplay, { type KeypadFeedback } from '../../components/keypad/KeypadDisplay';
import { useKeypadField } from '../../components/keypad/useKeypadField';
import Screen from '../../components/Screen';
import type { Submission } from '../../components/SubmitButton';
import { getElapsedMinutes } from '../../domain/businessDay';
import {
  COOLING_MAX_MINUTES,
  COOLING_START_LIMITS,
  COOLING_START_MIN_C,
} from '../../domain/cooling';
import { formatDuration, formatThreshold } from '../../domain/frenchFormat';
import { useNow } from '../../hooks/useNow';
import { parseDecimal } from '../../utils/decimalInput';
import CoolingTimeButton from './CoolingTimeButton';
import type { CoolingStartValues } from './ProductStep';

/** Warns about a start after which no end can pass without an anomaly. */
function getFeedback(
  startTempC: number | null,
  elapsedMinutes: number,
): KeypadFeedback | undefined {
  if (startTempC !== null && startTempC < COOLING_START_MIN_C) {
    return {
      tone: 'warning',
      message: `Sous ${formatThreshold(COOLING_START_MIN_C)}, le cycle échouera`,
    };
  }
  return elapsedMinutes > COOLING_MAX_MINUTES
    ? { tone: 'warning', message: `Délai de ${formatDuration(COOLING_MAX_MINUTES)} déjà dépassé` }
    : undefined;
}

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
  const now = useNow();
  const startAt = useWatch({ control, name: 'startAt' }) ?? now;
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
        feedback={getFeedback(parseDecimal(field.text), getElapsedMinutes(startAt, now))}
      />
      <CoolingTimeButton control={control} name="startAt" labelSuffix="de début" />
    </Screen>
  );
}
