import { ScrollView, View } from 'react-native';
import Chip from '../../components/Chip';
import type { Choice } from '../../components/ChoiceChips';

interface ScrollingChipsProps<Value> {
  /** Read by screen readers only. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single row of choices that scrolls horizontally, across the gutters of its parent. */
export default function ScrollingChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ScrollingChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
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
    </ScrollView>
  );
}
