import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import KeypadDisplay from '../../components/keypad/KeypadDisplay';
import { useKeypadField } from '../../components/keypad/useKeypadField';
import type { TemperatureLimits } from '../../domain/temperature';

export interface ReadingFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  limits: TemperatureLimits;
}

/** Subscribes to the typed value, so a key press does not re-render the rest of the form. */
export default function ReadingDisplay<Values extends FieldValues>({
  control,
  name,
  limits,
}: ReadingFieldProps<Values>) {
  return <KeypadDisplay field={useKeypadField(control, name)} limits={limits} />;
}
