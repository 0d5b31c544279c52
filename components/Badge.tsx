import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  className?: string;
}

function Badge({ label, tone, icon, className }: BadgeProps) {
  const { color, backgroundClass } = tones[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-input px-2.5 py-1',
        backgroundClass,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={14} strokeWidth={2.25} />}
      <AppText variant="badge" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export default memo(Badge);
