import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control and the hint or error under it. */
export default function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-2">
      <AppText variant="label">
        {label}
        {isOptional && (
          <AppText variant="caption" color="muted">
            {' · facultatif'}
          </AppText>
        )}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" font="medium" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
