import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from './AppText';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A toggle whose whole row is the touch target, for a RowGroup. */
export default function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full px-1',
          value ? 'items-end bg-primary' : 'items-start bg-outline',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Pressable>
  );
}
