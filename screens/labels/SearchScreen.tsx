import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ScreenFrame from '../../components/ScreenFrame';
import SearchField from '../../components/SearchField';
import { useTraceabilitySearch } from '../../hooks/traceability/useTraceabilitySearch';
import type { SearchableRow, SearchableTable } from '../../utils/searchTerms';
import SearchResultList from './SearchResultList';

interface SearchScreenProps {
  table: SearchableTable;
  searchPlaceholder: string;
  header: ReactNode;
  footer: ReactNode;
  /** Shown while the table has no row. */
  firstUseState: ReactNode;
}

/** A screen that lists the labels or the receptions by day, under a search field. */
export default function SearchScreen({
  table,
  searchPlaceholder,
  header,
  footer,
  firstUseState,
}: SearchScreenProps) {
  const [typedText, setTypedText] = useState('');
  const { results, isSearching } = useTraceabilitySearch(table, typedText);
  const listRef = useRef<FlashListRef<SearchableRow>>(null);

  function handleTextChange(text: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setTypedText(text);
  }

  return (
    <ScreenFrame
      header={
        <View className="gap-3">
          {header}
          {!results.isTableEmpty && (
            <SearchField
              placeholder={searchPlaceholder}
              value={typedText}
              isBusy={isSearching}
              onChange={handleTextChange}
            />
          )}
        </View>
      }
      footer={footer}
    >
      <SearchResultList results={results} listRef={listRef} firstUseState={firstUseState} />
    </ScreenFrame>
  );
}
