import clsx from 'clsx';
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
}

/** A scrolling screen whose children are stacked with the standard gap. */
export default function Screen({ children, refresh, ...frameProps }: ScreenProps) {
  const paddingBottom = useContentBottomPadding(Boolean(frameProps.footer));
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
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
