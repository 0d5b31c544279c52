import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import KeypadScreen from '../../components/keypad/KeypadScreen';
import StackHeader from '../../components/StackHeader';
import type { TemperatureLimits } from '../../domain/temperature';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import type { ReadingInput } from '../../hooks/temperatures/useReadings';
import { useTypoConfirmation } from '../../hooks/temperatures/useTypoConfirmation';
import { formatDecimalInput, parseValidDecimal } from '../../utils/decimalInput';
import { trimToNull } from '../../utils/text';
import ReadingOptions from './ReadingOptions';

interface ReadingFormProps {
  title: string;
  subtitle: string;
  limits: TemperatureLimits;
  /** The values to correct, for an edit. */
  initialInput?: ReadingInput;
  startsNegative?: boolean;
  /** Closing the screen then asks first, as it does for a typed value. */
  isDishChanged?: boolean;
  /** The header's action, unless onSkip is set. */
  trailing?: ReactNode;
  /** Shown under the header. */
  progress?: ReactNode;
  /** Shown under the value. */
  children?: ReactNode;
  onSkip?: () => void;
  onSave: (input: ReadingInput) => Promise<void>;
}

/** The keypad screen of every storage and service reading, new or edited. */
export default function ReadingForm({
  title,
  subtitle,
  limits,
  initialInput,
  startsNegative,
  isDishChanged,
  trailing,
  progress,
  children,
  onSkip,
  onSave,
}: ReadingFormProps) {
  const confirmValue = useTypoConfirmation(limits);
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({
    defaultValues: {
      tempC: startsNegative ? '−' : formatDecimalInput(initialInput?.tempC ?? null),
      options: { comment: initialInput?.comment ?? '', takenAt: initialInput?.takenAt ?? null },
    },
  });
  const { field: optionsField } = useController({ control: form.control, name: 'options' });

  const submission = useFormSubmit(
    form,
    async ({ tempC: text, options }) => {
      const tempC = parseValidDecimal(text);
      if (tempC === initialInput?.tempC || (await confirmValue(tempC))) {
        await onSave({ tempC, takenAt: options.takenAt, comment: trimToNull(options.comment) });
      }
    },
    { hasInputOutsideForm: isDishChanged },
  );

  async function requestSkip(): Promise<void> {
    if (!submission.isPending && (!form.formState.isDirty || (await confirmDiscard()))) {
      onSkip?.();
    }
  }

  const skipButton = onSkip && (
    <Button label="Passer" variant="text" isCompact className="-mx-3" onPress={requestSkip} />
  );
  return (
    <KeypadScreen
      control={form.control}
      name="tempC"
      limits={limits}
      header={
        <>
          <StackHeader isForm title={title} subtitle={subtitle} trailing={skipButton ?? trailing} />
          {progress}
        </>
      }
      errorMessage={submission.errorMessage}
      renderButtons={isAlert => (
        <Button
          label={isAlert ? 'Enregistrer l’alerte' : 'Enregistrer'}
          variant={isAlert ? 'danger' : 'primary'}
          isLoading={submission.isPending}
          onPress={submission.submitForm}
        />
      )}
    >
      {children}
      <ReadingOptions values={optionsField.value} onChange={optionsField.onChange} />
    </KeypadScreen>
  );
}
