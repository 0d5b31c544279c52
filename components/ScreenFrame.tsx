import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout } from '../theme/tokens';

export interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Raises the maximum width, for grids on a tablet. */
  isWide?: boolean;
  children: ReactNode;
}

export function getColumnClass(isWide = false): string {
  return clsx('w-full self-center px-5', isWide ? 'max-w-wide-content' : 'max-w-content');
}

/** Returns the bottom padding that keeps scrolled content clear of the home bar and the tab bar. */
export function useContentBottomPadding(hasFooter: boolean): number {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return hasFooter
    ? layout.gap
    : insets.bottom + layout.gutter + (isTab ? layout.tabBarHeight + layout.gap : 0);
}

export function renderRefreshControl(refresh: PullToRefresh | undefined) {
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}

/** The safe areas, keyboard avoidance, header and footer that Screen and ListScreen share. */
export default function ScreenFrame({ header, footer, isWide, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const footerPadding = Math.max(insets.bottom, layout.gutter);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the footer keeps only the standard gap above it.
        keyboardVerticalOffset={footer ? layout.gap - footerPadding : 0}
        className="flex-1"
      >
        {header && <View className={clsx(getColumnClass(isWide), 'pb-2 pt-3')}>{header}</View>}
        {children}
        {footer && (
          <View
            className={clsx(getColumnClass(isWide), 'gap-2 pt-2')}
            style={{ paddingBottom: footerPadding }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
