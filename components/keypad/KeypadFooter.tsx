import { useMemo, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import DoubleTapGuard from '../DoubleTapGuard';
import ErrorBanner from '../ErrorBanner';
import KeypadKeys from './KeypadKeys';
import { useKeypadField, type KeypadFieldProps } from './useKeypadField';

export interface KeypadFooterProps<Values extends FieldValues> extends KeypadFieldProps<Values> {
  /** The error of the last submission. */
  errorMessage: string | null;
  renderButtons: (isOutsideLimits: boolean) => ReactNode;
}

export default function KeypadFooter<Values extends FieldValues>({
  errorMessage,
  renderButtons,
  ...fieldProps
}: KeypadFooterProps<Values>) {
  const { error, isOutsideLimits, pressKey } = useKeypadField(fieldProps);
  const buttons = useMemo(() => renderButtons(isOutsideLimits), [renderButtons, isOutsideLimits]);
  return (
    <>
      {/* KeypadDisplay shows the error of the value. */}
      {!error && <ErrorBanner message={errorMessage} />}
      <KeypadKeys onKeyPress={pressKey} />
      <View className="gap-2">
        {buttons}
        {/* The buttons can replace those of a previous step. The keys are usable at once. */}
        <DoubleTapGuard />
      </View>
    </>
  );
}
