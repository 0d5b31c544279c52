import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import ErrorBanner from '../../components/ErrorBanner';
import type { Instant } from '../../domain/businessDay';
import { useAppServices } from '../../hooks/useServices';
import TimeButton from '../temperatures/TimeButton';
import CoolingTimeSheet, { type CoolingTimeRules } from './CoolingTimeSheet';

interface CoolingTimeButtonProps<Values extends FieldValues> extends CoolingTimeRules {
  control: Control<Values>;
  /** A null value means the time of the save. */
  name: FieldPathByValue<Values, Instant | null>;
}

/** Asks for an earlier time in a sheet, because the keypad leaves no room for the pickers. */
export default function CoolingTimeButton<Values extends FieldValues>({
  control,
  name,
  ...rules
}: CoolingTimeButtonProps<Values>) {
  const { clock } = useAppServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: instant => rules.getError?.(instant ?? clock.getNow()) ?? true },
  });

  function confirmInstant(instant: Instant): void {
    field.onChange(instant);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ErrorBanner message={fieldState.error?.message} />
      <View className="-my-2">
        <TimeButton instant={field.value} onPress={() => setIsSheetOpen(true)} />
      </View>
      {isSheetOpen && (
        <CoolingTimeSheet
          {...rules}
          initialInstant={field.value ?? clock.getNow()}
          onConfirm={confirmInstant}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
