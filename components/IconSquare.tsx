import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/tones';
import Icon from './Icon';

interface IconSquareProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

function IconSquare({ icon, tone = 'primary', isLarge = false }: IconSquareProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        tones[tone].backgroundClass,
        isLarge ? 'h-20 w-20 rounded-hero' : 'h-11 w-11 rounded-input',
      )}
    >
      <Icon
        icon={icon}
        color={tones[tone].color}
        size={isLarge ? 36 : 22}
        strokeWidth={isLarge ? 1.75 : 2}
      />
    </View>
  );
}

export default memo(IconSquare);
