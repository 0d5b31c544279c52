import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
  icon?: LucideIcon;
}

/** One-tap texts that fill the field above them. */
export default function SuggestionChips({ suggestions, onSelect, icon }: SuggestionChipsProps) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      {suggestions.map(suggestion => (
        <Pressable
          key={suggestion}
          role="button"
          aria-label={suggestion}
          onPress={() => onSelect(suggestion)}
          className="min-h-12 max-w-full justify-center py-1.5 active:opacity-60"
        >
          <View className="flex-row items-center gap-1 rounded-card bg-primary-soft px-3 py-2">
            {icon && <Icon icon={icon} color="primary" size={14} />}
            <AppText variant="label" color="primary" className="shrink">
              {suggestion}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
