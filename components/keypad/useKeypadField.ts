import { useCallback, useLayoutEffect, useRef } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { evaluateTemperature, type TemperatureLimits } from '../../domain/temperature';
import { getDecimalError, parseDecimalInRange, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { applyKey, type KeypadKey } from './keypadInput';

export interface KeypadFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Holds the typed text. Convert it with parseValidDecimal. */
  name: FieldPathByValue<Values, string>;
  limits: TemperatureLimits;
}

export interface KeypadField {
  text: string;
  /** The error of the last submission, until text is valid. */
  error: string | undefined;
  /** false while text is empty or invalid. */
  isOutsideLimits: boolean;
  /** Keeps its identity, so a key press does not re-render KeypadKeys. */
  pressKey: (key: KeypadKey) => void;
}

/** Subscribes the caller to a required temperature: it re-renders on each key. */
export function useKeypadField<Values extends FieldValues>({
  control,
  name,
  limits,
}: KeypadFieldProps<Values>): KeypadField {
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
  const tempC = parseDecimalInRange(value, TEMPERATURE_RANGE);
  const isOutsideLimits = tempC !== null && evaluateTemperature(tempC, limits) === 'alert';
  return { text: value, error: fieldState.error?.message, isOutsideLimits, pressKey };
}
