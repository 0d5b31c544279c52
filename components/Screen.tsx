import clsx from 'clsx';
import type { Ref } from 'react';
import { ScrollView, View } from 'react-native';
import ScreenFrame, {
  getColumnClass,
  renderRefreshControl,
  useContentBottomPadding,
  type PullToRefresh,
  type ScreenFrameProps,
} from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  refresh?: PullToRefresh;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen whose children are stacked with the standard gap. */
export default function Screen({ children, refresh, scrollRef, ...frameProps }: ScreenProps) {
  const paddingBottom = useContentBottomPadding(Boolean(frameProps.footer));
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        refreshControl={renderRefreshControl(refresh)}
      >
        <View
          className={clsx(getColumnClass(frameProps.isWide), 'grow gap-3 pt-1')}
          style={{ paddingBottom }}
        >
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
