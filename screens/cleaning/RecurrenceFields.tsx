import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChoiceChips from '../../components/ChoiceChips';
import DateTimeField from '../../components/DateTimeField';
import Field from '../../components/Field';
import FormTextField from '../../components/form/FormTextField';
import { WALL_TIME_PATTERN, WEEKDAYS } from '../../domain/businessDay';
import { MISSED_DELAY_MINUTES } from '../../domain/cleaningStatus';
import { CLEANING_FREQUENCIES, type CleaningFrequency } from '../../domain/enums';
import { formatDuration } from '../../domain/frenchFormat';
import { CLEANING_FREQUENCY_LABELS } from '../../domain/frenchLabels';
import { formatWeekday } from '../../utils/dateLabels';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { parseDayOfMonth, type TaskFormValues } from './taskFormValues';

const FREQUENCY_CHOICES = CLEANING_FREQUENCIES.map(frequency => ({
  value: frequency,
  label: CLEANING_FREQUENCY_LABELS[frequency],
}));

export default function RecurrenceFields({ form }: { form: UseFormReturn<TaskFormValues> }) {
  const { control } = form;
  const frequency = form.watch('frequency');
  const weekdays = useController({
    control,
    name: 'weekdays',
    rules: {
      validate: (days, values) =>
        values.frequency !== 'weekly' || days.length > 0 || ERROR_MESSAGES.WEEKDAY_REQUIRED,
    },
  });
  const dueTime = useController({
    control,
    name: 'dueTime',
    rules: {
      validate: time =>
        WALL_TIME_PATTERN.test(time) || 'Choisissez une heure entre 0 h et 23 h 59.',
    },
  });

  function selectFrequency(newFrequency: CleaningFrequency): void {
    form.setValue('frequency', newFrequency, { shouldDirty: true });
    form.clearErrors(['weekdays', 'dayOfMonth']);
  }

  return (
    <>
      <ChoiceChips
        label="Fréquence"
        choices={FREQUENCY_CHOICES}
        value={frequency}
        onChange={selectFrequency}
      />
      {frequency === 'weekly' && (
        <Field label="Jours" error={weekdays.fieldState.error?.message}>
          <View className="flex-row flex-wrap gap-2">
            {WEEKDAYS.map(weekday => (
              <Chip
                key={weekday}
                role="checkbox"
                label={upperFirst(formatWeekday(weekday))}
                isSelected={weekdays.field.value.includes(weekday)}
                onPress={() => weekdays.field.onChange(xor(weekdays.field.value, [weekday]))}
              />
            ))}
          </View>
        </Field>
      )}
      {frequency === 'monthly' && (
        <FormTextField
          control={control}
          name="dayOfMonth"
          label="Jour du mois"
          inputMode="numeric"
          hint="Si le mois est plus court, la tâche est prévue son dernier jour."
          getError={text => (parseDayOfMonth(text) ? null : 'Saisissez un jour entre 1 et 31.')}
        />
      )}
      {frequency !== 'per_service' && (
        <DateTimeField
          mode="time"
          label="Heure limite"
          hint={`La tâche est manquée ${formatDuration(MISSED_DELAY_MINUTES)} après cette heure.`}
          value={dueTime.field.value}
          error={dueTime.fieldState.error?.message}
          onChange={dueTime.field.onChange}
        />
      )}
    </>
  );
}
