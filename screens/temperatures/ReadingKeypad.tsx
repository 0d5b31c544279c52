import type { FieldValues } from 'react-hook-form';
import Keypad from '../../components/keypad/Keypad';
import { useKeypadField } from '../../components/keypad/useKeypadField';
import SubmitButton, { type Submission } from '../../components/SubmitButton';
import { evaluateTemperature } from '../../domain/temperature';
import { getDecimalError, parseValidDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import type { ReadingFieldProps } from './ReadingDisplay';

interface ReadingKeypadProps<Values extends FieldValues> extends ReadingFieldProps<Values> {
  submission: Submission;
}

/** The keys and the submit button, which turns red for an alert. */
export default function ReadingKeypad<Values extends FieldValues>({
  control,
  name,
  limits,
  submission,
}: ReadingKeypadProps<Values>) {
  const field = useKeypadField(control, name);
  const isAlert =
    getDecimalError(field.text, TEMPERATURE_RANGE) === null &&
    evaluateTemperature(parseValidDecimal(field.text), limits) === 'alert';
  return (
    <>
      <Keypad onKeyPress={field.pressKey} />
      <SubmitButton
        label={isAlert ? 'Enregistrer l’alerte' : 'Enregistrer'}
        variant={isAlert ? 'danger' : 'primary'}
        // KeypadDisplay shows the error of the value; a banner here would move the keys.
        submission={field.error ? { ...submission, errorMessage: null } : submission}
      />
    </>
  );
}
