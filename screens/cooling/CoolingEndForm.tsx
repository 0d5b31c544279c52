import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../components/Button';
import type { KeypadFeedback } from '../../components/keypad/KeypadDisplay';
import KeypadScreen from '../../components/keypad/KeypadScreen';
import StackHeader from '../../components/StackHeader';
import { getAnomalyId } from '../../domain/anomaly';
import type { Instant } from '../../domain/businessDay';
import {
  COOLING_END_LIMITS,
  COOLING_END_MAX_C,
  COOLING_MAX_MINUTES,
  evaluateCoolingCycle,
  type CoolingFailureCause,
} from '../../domain/cooling';
import { formatDuration, formatLimits, formatThreshold } from '../../domain/frenchFormat';
import { useCoolingCommands } from '../../hooks/temperatures/useCooling';
import { useTypoConfirmation } from '../../hooks/temperatures/useTypoConfirmation';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useNow } from '../../hooks/useNow';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { CoolingCycle } from '../../services/api/types';
import { parseValidDecimal } from '../../utils/decimalInput';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import CoolingTimeButton from './CoolingTimeButton';

/** Names a cause that no end temperature can fix. KeypadDisplay reports an end that is too warm. */
function getFailureFeedback(causes: CoolingFailureCause[]): KeypadFeedback | undefined {
  if (causes.includes('deadline_exceeded')) {
    return { tone: 'danger', message: `Délai de ${formatDuration(COOLING_MAX_MINUTES)} dépassé` };
  }
  return causes.includes('start_too_cold')
    ? { tone: 'danger', message: 'Début du cycle trop froid' }
    : undefined;
}

export default function CoolingEndForm({ cycle }: { cycle: CoolingCycle }) {
  const navigation = useNavigation();
  const { showSuccess, showAnomaly } = useSaveFeedback();
  const { endCycle } = useCoolingCommands();
  const confirmValue = useTypoConfirmation(COOLING_END_LIMITS);
  const now = useNow();
  const form = useForm<{ endTempC: string; endAt: Instant | null }>({
    defaultValues: { endTempC: '', endAt: null },
  });
  const endAt = useWatch({ control: form.control, name: 'endAt' }) ?? now;
  const { causes, elapsedMinutes, deadline } = evaluateCoolingCycle({ ...cycle, endAt }, now);
  const hasTimeLeft = now < deadline;
  const remainingMinutes = COOLING_MAX_MINUTES - evaluateCoolingCycle(cycle, now).elapsedMinutes;

  const submission = useFormSubmit(form, async values => {
    const endTempC = parseValidDecimal(values.endTempC);
    if (!(await confirmValue(endTempC))) {
      return;
    }
    const { status } = await endCycle(cycle, endTempC, values.endAt);
    if (status === 'failed') {
      showAnomaly(getAnomalyId('cooling', cycle.id));
    } else {
      showSuccess();
    }
  });

  function getFeedback(isTooWarm: boolean): Partial<KeypadFeedback> {
    const caption =
      isTooWarm && hasTimeLeft
        ? `Il reste ${formatDuration(remainingMinutes)} pour atteindre ${formatThreshold(COOLING_END_MAX_C)}.\nTerminer ouvre une anomalie.`
        : `Limite : ${formatLimits(COOLING_END_LIMITS)} · Durée : ${formatDuration(elapsedMinutes)}`;
    return { ...getFailureFeedback(causes), caption };
  }

  function renderButtons(isTooWarm: boolean) {
    const canKeepCooling = isTooWarm && hasTimeLeft;
    // One row, so the keys stay in position when the second button appears.
    return (
      <View className="flex-row gap-2">
        {canKeepCooling && (
          <Button
            label="Poursuivre"
            accessibilityLabel="Poursuivre le refroidissement"
            className="grow"
            onPress={() => submission.runUnguarded(navigation.goBack)}
          />
        )}
        <Button
          label={canKeepCooling ? 'Terminer' : 'Terminer le cycle'}
          accessibilityLabel="Terminer le cycle"
          variant={isTooWarm || causes.length > 0 ? 'danger' : 'primary'}
          className="grow"
          isLoading={submission.isPending}
          onPress={submission.submitForm}
        />
      </View>
    );
  }

  return (
    <KeypadScreen
      control={form.control}
      name="endTempC"
      limits={COOLING_END_LIMITS}
      header={<StackHeader isForm title={cycle.product} subtitle="Température à cœur à la fin" />}
      getFeedback={getFeedback}
      errorMessage={submission.errorMessage}
      renderButtons={renderButtons}
    >
      <CoolingTimeButton
        control={form.control}
        name="endAt"
        labelSuffix="de fin"
        getError={instant => (instant < cycle.startAt ? ERROR_MESSAGES.END_BEFORE_START : null)}
      />
    </KeypadScreen>
  );
}
