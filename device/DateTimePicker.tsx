import NativePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ComponentType } from 'react';
import { Button, Modal, Platform, View } from 'react-native';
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
  // Android's dialog returns to its initial value when a handler changes, so the first ones are kept.
  const [androidHandlers] = useState({
    onValueChange: (_event: unknown, date: Date) => onConfirm(format(date, VALUE_PATTERNS[mode])),
    onDismiss,
  });

  if (Platform.OS === 'android') {
    return <NativePicker mode={mode} value={selection} is24Hour {...androidHandlers} />;
  }
  // In a modal, so that the form cannot be saved while a selection awaits « Valider ».
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View className="flex-1 items-center justify-center bg-ink/45">
        <View className="rounded-hero bg-surface p-2">
          <NativePicker
            mode={mode}
            value={selection}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="fr-FR"
            themeVariant="light"
            accentColor={colors.primary}
            onValueChange={(_event, date) => setSelection(date)}
          />
          <View className="flex-row justify-between px-2 py-1">
            <Button title="Annuler" color={colors.muted} onPress={onDismiss} />
            <Button
              title="Valider"
              color={colors.primary}
              onPress={() => onConfirm(format(selection, VALUE_PATTERNS[mode]))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
