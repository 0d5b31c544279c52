import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Chip from './Chip';
import Field from './Field';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

export default function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceChipsProps<Value>) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            label={choice.label}
            icon={choice.icon}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </Field>
  );
}
