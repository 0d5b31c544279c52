import { useCallback, useLayoutEffect, useRef } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { getDecimalError, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { applyKey, type KeypadKey } from './keypadInput';

export interface KeypadField {
  text: string;
  error: string | undefined;
  /** Keeps its identity, so a key press does not re-render the Keypad. */
  pressKey: (key: KeypadKey) => void;
}

/** Binds a required temperature to a Keypad and a KeypadDisplay. Convert it with parseValidDecimal. */
export function useKeypadField<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
): KeypadField {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text: string) => getDecimalError(text, TEMPERATURE_RANGE) ?? true },
  });
  const latestText = useRef<string>(value);
  useLayoutEffect(() => {
    latestText.current = value;
  }, [value]);

  const pressKey = useCallback(
    (key: KeypadKey) => {
      latestText.current = applyKey(latestText.current, key);
      onChange(latestText.current);
    },
    [onChange],
  );
  return { text: value, error: fieldState.error?.message, pressKey };
}
