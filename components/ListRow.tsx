import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import AppText from './AppText';
import Icon from './Icon';
import IconSquare from './IconSquare';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS = 'min-h-[66px] flex-row items-center gap-3 py-2.5';

export default function ListRow({
  title,
  subtitle,
  subtitleColor = 'muted',
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
      {/* trailing moves under the text rather than leave it too narrow for a long word. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[120px]">
          <AppText variant="strong">{title}</AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={subtitleColor}
              font={subtitleColor === 'muted' ? 'regular' : 'medium'}
            >
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" />)}
      </View>
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
