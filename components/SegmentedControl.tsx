import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { shadows } from '../theme/tokens';
import AppText from './AppText';
import type { Choice } from './ChoiceChips';

interface SegmentedControlProps<Value> {
  /** Read by screen readers only. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-subtle px-1">
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            className="shrink grow py-1 active:opacity-70"
          >
            <View
              style={isSelected ? shadows.card : undefined}
              className={clsx(
                'min-h-10 justify-center rounded-full px-1',
                isSelected && 'bg-surface',
              )}
            >
              <AppText
                font={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'ink' : 'muted'}
                numberOfLines={1}
                isScaleLimited
                className="text-center"
              >
                {choice.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
