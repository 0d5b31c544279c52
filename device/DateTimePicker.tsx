import NativePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ComponentType } from 'react';
import { Button, Platform, View } from 'react-native';
import { colors } from '../theme/tokens';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, according to mode. */
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** The picker is open for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export default function DateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  // Parsing and formatting both use the phone's time zone, so the wall-clock value is preserved.
  const [selection, setSelection] = useState(() =>
    parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`),
  );

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={selection}
        is24Hour
        onValueChange={(_event, date) => onConfirm(format(date, VALUE_PATTERNS[mode]))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <View>
      <NativePicker
        mode={mode}
        value={selection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="fr-FR"
        themeVariant="light"
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <View className="flex-row justify-between">
        <Button title="Annuler" color={colors.muted} onPress={onDismiss} />
        <Button
          title="Valider"
          color={colors.primary}
          onPress={() => onConfirm(format(selection, VALUE_PATTERNS[mode]))}
        />
      </View>
    </View>
  );
}
