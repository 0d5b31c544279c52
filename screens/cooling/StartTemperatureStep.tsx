import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import Button from '../../components/Button';
import type { KeypadFeedback } from '../../components/keypad/KeypadDisplay';
import KeypadScreen from '../../components/keypad/KeypadScreen';
import type { Submission } from '../../components/SubmitButton';
import { getElapsedMinutes } from '../../domain/businessDay';
import {
  COOLING_MAX_MINUTES,
  COOLING_START_LIMITS,
  COOLING_START_MIN_C,
} from '../../domain/cooling';
import { formatDuration, formatThreshold } from '../../domain/frenchFormat';
import { useNow } from '../../hooks/useNow';
import CoolingTimeButton from './CoolingTimeButton';
import type { CoolingStartValues } from './ProductStep';

/** Warns about a start after which no end can pass without an anomaly. */
function getFeedback(isTooCold: boolean, elapsedMinutes: number): Partial<KeypadFeedback> {
  if (isTooCold) {
    return {
      tone: 'warning',
      message: `Sous ${formatThreshold(COOLING_START_MIN_C)}, le cycle échouera`,
    };
  }
  return elapsedMinutes > COOLING_MAX_MINUTES
    ? { tone: 'warning', message: `Délai de ${formatDuration(COOLING_MAX_MINUTES)} déjà dépassé` }
    : {};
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
  const now = useNow();
  const startAt = useWatch({ control, name: 'startAt' }) ?? now;
  return (
    <KeypadScreen
      control={control}
      name="startTempC"
      limits={COOLING_START_LIMITS}
      header={header}
      getFeedback={isTooCold => getFeedback(isTooCold, getElapsedMinutes(startAt, now))}
      errorMessage={submission.errorMessage}
      renderButtons={() => (
        <Button
          label="Lancer le cycle"
          icon={Play}
          isLoading={submission.isPending}
          onPress={submission.submitForm}
        />
      )}
    >
      <CoolingTimeButton control={control} name="startAt" labelSuffix="de début" />
    </KeypadScreen>
  );
}
