import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { tones, type Tone } from '../../theme/tones';

export interface TimelineStepProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  caption: string;
  description?: string;
  /** Shown under the description. */
  children?: ReactNode;
  onPress?: () => void;
  /** Omits the line that leads to the next step. */
  isLast?: boolean;
}

export default function TimelineStep({
  icon,
  tone,
  title,
  caption,
  description,
  children,
  onPress,
  isLast,
}: TimelineStepProps) {
  const { color, backgroundClass } = tones[tone];
  const content = (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx('h-10 w-10 items-center justify-center rounded-full', backgroundClass)}
        >
          <Icon icon={icon} color={color} />
        </View>
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-border" />}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-5')}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
        {description ? <AppText className="mt-1">{description}</AppText> : null}
        {children}
      </View>
      {onPress && (
        <View className="pt-2.5">
          <Icon icon={ChevronRight} color="muted" />
        </View>
      )}
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  ) : (
    content
  );
}
