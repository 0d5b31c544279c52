import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Chip from '../../components/Chip';
import type { Choice } from '../../components/ChoiceChips';
import { startDoubleTapGuard } from '../../components/DoubleTapGuardHost';
import { layout } from '../../theme/tokens';

interface ScrollingChipsProps<Value> {
  /** Read by screen readers only. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One row of choices that scrolls across the gutters of a phone. On a tablet the choices wrap. */
export default function ScrollingChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ScrollingChipsProps<Value>) {
  const isTablet = useWindowDimensions().width >= layout.tabletMinWidth;
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByValue = useRef(new Map<Value, number>());

  function selectValue(selectedValue: Value): void {
    const x = (offsetsByValue.current.get(selectedValue) ?? 0) - layout.gutter;
    scrollRef.current?.scrollTo({ x });
    startDoubleTapGuard();
    onChange(selectedValue);
  }

  const chips = choices.map(choice => (
    <View
      key={String(choice.value)}
      onLayout={({ nativeEvent }) => offsetsByValue.current.set(choice.value, nativeEvent.layout.x)}
    >
      <Chip
        label={choice.label}
        icon={choice.icon}
        isSelected={choice.value === value}
        onPress={() => selectValue(choice.value)}
      />
    </View>
  ));
  if (isTablet) {
    return (
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {chips}
      </View>
    </ScrollView>
  );
}
