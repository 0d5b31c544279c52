import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

export default function SectionHeader({ title, caption, trailing }: SectionHeaderProps) {
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}
