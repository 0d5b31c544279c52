import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { shadows } from '../theme/tokens';
import Icon from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Omits the white disc, for use inside a card or a field. */
  isFlat?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({ icon, label, onPress, isFlat, isDisabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isFlat ? undefined : shadows.card}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        !isFlat && 'bg-surface',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} size={22} color={isFlat ? 'muted' : 'ink'} />
    </Pressable>
  );
}
