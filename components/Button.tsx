import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { colors, type ColorName } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

const variantStyles = {
  primary: { containerClass: 'bg-primary', color: 'surface' },
  secondary: { containerClass: 'border border-border bg-surface', color: 'ink' },
  dashed: { containerClass: 'border border-dashed border-outline bg-surface', color: 'ink' },
  danger: { containerClass: 'bg-danger', color: 'surface' },
  dangerSecondary: { containerClass: 'border border-border bg-surface', color: 'danger' },
  text: { containerClass: '', color: 'primary' },
} satisfies Record<string, { containerClass: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantStyles;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces label for screen readers when label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const { containerClass, color } = variantStyles[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-1 active:opacity-70',
        isCompact ? 'min-h-12 px-3' : 'min-h-14 px-5',
        isDisabled && 'opacity-40',
        containerClass,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <AppText
        variant={isCompact ? 'strong' : 'control'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
