import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

interface TabHeaderProps {
  title: string;
  overline: string;
  /** Shown beside overline, so its changing width never wraps title. */
  status?: ReactNode;
  trailing?: ReactNode;
}

export default function TabHeader({ title, overline, status, trailing }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText color="muted" numberOfLines={2} className="max-w-full">
            {overline}
          </AppText>
          {status}
        </View>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          isScaleLimited
          className="self-start"
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
