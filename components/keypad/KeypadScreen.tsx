import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import Screen from '../Screen';
import KeypadDisplay, { type KeypadDisplayProps } from './KeypadDisplay';
import KeypadFooter, { type KeypadFooterProps } from './KeypadFooter';

interface KeypadScreenProps<Values extends FieldValues>
  extends KeypadDisplayProps<Values>, KeypadFooterProps<Values> {
  header: ReactNode;
  /** Shown under the value. */
  children: ReactNode;
}

/** A form for one temperature. Only the display and the footer subscribe to the typed text. */
export default function KeypadScreen<Values extends FieldValues>({
  header,
  children,
  getFeedback,
  errorMessage,
  renderButtons,
  ...fieldProps
}: KeypadScreenProps<Values>) {
  return (
    <Screen
      header={header}
      footer={
        <KeypadFooter {...fieldProps} errorMessage={errorMessage} renderButtons={renderButtons} />
      }
    >
      <KeypadDisplay {...fieldProps} getFeedback={getFeedback} />
      {children}
    </Screen>
  );
}
