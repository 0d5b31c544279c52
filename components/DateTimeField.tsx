import clsx from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { createContext, useContext, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import type { DateTimePickerComponent } from '../device/DateTimePicker';
import { formatDate, formatWallTime } from '../domain/frenchFormat';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import Icon from './Icon';

export const DateTimePickerContext = createContext<DateTimePickerComponent>(() => null);

const modeOptions = {
  date: { icon: Calendar, formatValue: formatDate, placeholder: 'Choisir une date' },
  time: { icon: Clock, formatValue: formatWallTime, placeholder: 'Choisir une heure' },
};

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, according to mode. */
  value: string;
  /** Shows the placeholder; value is then only where the picker opens. */
  isEmpty?: boolean;
  onChange: (value: string) => void;
}

export default function DateTimeField({
  mode,
  value,
  isEmpty,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const DateTimePicker = useContext(DateTimePickerContext);
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, placeholder } = modeOptions[mode];
  const text = isEmpty ? placeholder : formatValue(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={openPicker}
        className={clsx(
          'min-h-[54px] flex-row items-center gap-2 rounded-input bg-surface px-4 active:opacity-70',
          fieldProps.error ? 'border-2 border-danger' : 'border border-outline',
        )}
      >
        <AppText
          variant="control"
          font="medium"
          color={isEmpty ? 'muted' : 'ink'}
          className="flex-1"
        >
          {text}
        </AppText>
        <Icon icon={icon} color="muted" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
