import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

interface TabHeaderProps {
  title: string;
  overline: string;
  trailing?: ReactNode;
}

export default function TabHeader({ title, overline, trailing }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <AppText color="muted" numberOfLines={2}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={2} isScaleLimited>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
