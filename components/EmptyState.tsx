import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tones';
import AppText from './AppText';
import IconSquare from './IconSquare';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export default function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center py-10">
      <IconSquare isLarge icon={icon} tone={tone} />
      <AppText role="heading" aria-level={2} variant="figureSmall" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
