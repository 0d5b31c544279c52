import { FlashList, type FlashListRef } from '@shopify/flash-list';
import clsx from 'clsx';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getColumnClass,
  renderRefreshControl,
  useContentBottomPadding,
  type PullToRefresh,
} from './ScreenFrame';
import SectionHeader from './SectionHeader';

/** FlashList's default on phones. Its web default is double, which would mount more rows in the preview. */
const DRAW_DISTANCE = 250;

export interface CardListProps<Item> {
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
  /** Both must match the enclosing ScreenFrame. */
  hasFooter: boolean;
  isWide?: boolean;
  /** Scrolls with the list, above the first item. */
  children?: ReactNode;
}

/** The virtualized content of a ScreenFrame, with its rows drawn as cards. */
export default function CardList<Item>({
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
  hasFooter,
  isWide,
}: CardListProps<Item>) {
  const paddingBottom = useContentBottomPadding(hasFooter);
  const columnClass = getColumnClass(isWide);

  function isInSection(item: Item | undefined, title: string | undefined): boolean {
    return item !== undefined && getSectionTitle?.(item) === title;
  }

  function renderItem({ item, index }: { item: Item; index: number }) {
    const title = getSectionTitle?.(item);
    const isFirst = !isInSection(items[index - 1], title);
    const isLast = !isInSection(items[index + 1], title);
    return (
      <View className={clsx(columnClass, 'gap-3', isLast && 'pb-3')}>
        {isFirst &&
          title !== undefined &&
          (renderSectionHeader?.(title) ?? <SectionHeader title={title} />)}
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
  );
}

// Centres the placeholder, as Screen does.
const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
