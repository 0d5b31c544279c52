import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  /** A bold sentence that precedes message on the same line. */
  title?: string;
  message: string;
  /** Shown under the text, typically a button. */
  children?: ReactNode;
}

export default function Banner({ tone, icon, title, message, children }: BannerProps) {
  const { color, backgroundClass } = tones[tone];
  return (
    <View className={clsx('gap-3 rounded-card px-4 py-3', backgroundClass)}>
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} color={color} size={22} />
        <AppText color={color} className="flex-1" role={tone === 'danger' ? 'alert' : undefined}>
          {title ? <AppText variant="strong" color={color}>{`${title} `}</AppText> : null}
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
