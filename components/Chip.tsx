import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
}

export default function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps) {
  const color = isSelected ? 'primary' : 'ink';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1 rounded-full border py-1 active:opacity-70',
        icon ? 'px-2.5' : 'px-3.5',
        isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText font="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
