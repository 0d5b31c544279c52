import { Pressable } from 'react-native';
import { collapseMinusSigns, toggleSign, type DecimalRange } from '../utils/decimalInput';
import AppText from './AppText';
import TextField, { type TextFieldProps } from './TextField';

interface DecimalFieldProps extends TextFieldProps {
  range: DecimalRange;
  value: string;
  onChangeText: (text: string) => void;
}

export default function DecimalField({ range, ...props }: DecimalFieldProps) {
  // The iOS decimal keyboard has no minus sign.
  const signButton = range.min < 0 && !props.readOnly && (
    <Pressable
      role="button"
      aria-label={`Changer le signe, ${props.label}`}
      onPress={() => props.onChangeText(toggleSign(props.value))}
      className="h-[50px] w-12 items-center justify-center rounded-l-xl bg-subtle active:opacity-60"
    >
      <AppText variant="strong" isScaleLimited>
        +/−
      </AppText>
    </Pressable>
  );
  return (
    <TextField
      inputMode="decimal"
      leading={signButton}
      trailing={
        <AppText color="muted" className="pr-3.5">
          {range.unit}
        </AppText>
      }
      {...props}
      onChangeText={text => props.onChangeText(collapseMinusSigns(text))}
    />
  );
}
