import { FlashList, type FlashListRef } from '@shopify/flash-list';
import clsx from 'clsx';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenFrame, {
  getColumnClass,
  renderRefreshControl,
  useContentBottomPadding,
  type PullToRefresh,
  type ScreenFrameProps,
} from './ScreenFrame';
import SectionHeader from './SectionHeader';

/** FlashList's default on phones. Its web default is double, which would mount more rows in the preview. */
const DRAW_DISTANCE = 250;

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same title share one card under that title. */
  getSectionTitle?: (item: Item) => string;
  /** Replaces the default SectionHeader. */
  renderSectionHeader?: (title: string) => ReactNode;
  /** Shown when items is empty. */
  placeholder?: ReactNode;
  onEndReached?: () => void;
  refresh?: PullToRefresh;
  listRef?: Ref<FlashListRef<Item>>;
  /** Scrolls with the list, above the first item. */
  children?: ReactNode;
}

/** A screen with a virtualized list whose rows are drawn as cards. */
export default function ListScreen<Item>({
  items,
  getKey,
  renderRow,
  getSectionTitle,
  renderSectionHeader,
  placeholder,
  onEndReached,
  refresh,
  listRef,
  children,
  ...frameProps
}: ListScreenProps<Item>) {
  const paddingBottom = useContentBottomPadding(Boolean(frameProps.footer));
  const columnClass = getColumnClass(frameProps.isWide);

  function isSameSection(item: Item, adjacentItem: Item | undefined): boolean {
    return (
      adjacentItem !== undefined && getSectionTitle?.(item) === getSectionTitle?.(adjacentItem)
    );
  }

  function renderItem({ item, index }: { item: Item; index: number }) {
    const isFirst = !isSameSection(item, items[index - 1]);
    const isLast = !isSameSection(item, items[index + 1]);
    const title = isFirst ? getSectionTitle?.(item) : undefined;
    return (
      <View className={clsx(columnClass, 'gap-3', isLast && 'pb-3')}>
        {title !== undefined && (renderSectionHeader?.(title) ?? <SectionHeader title={title} />)}
        <View
          className={clsx(
            'bg-surface px-4',
            isFirst && 'rounded-t-card',
            isLast && 'rounded-b-card',
          )}
        >
          <View className={isFirst ? undefined : 'border-t border-border'}>{renderRow(item)}</View>
        </View>
      </View>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        ref={listRef}
        data={items}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getKey}
        renderItem={renderItem}
        ListHeaderComponent={
          <View className={clsx(columnClass, 'gap-3 pt-1', Boolean(children) && 'pb-3')}>
            {children}
          </View>
        }
        ListEmptyComponent={<View className={clsx(columnClass, 'grow')}>{placeholder}</View>}
        contentContainerStyle={[{ paddingBottom }, items.length === 0 && styles.emptyContent]}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={onEndReached}
        refreshControl={renderRefreshControl(refresh)}
      />
    </ScreenFrame>
  );
}

// Centres the placeholder, as Screen does.
const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
