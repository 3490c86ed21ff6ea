import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { groups } from 'd3-array';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseSearchTerms } from '../../domain/search/matchText';
import {
  findMatchingEntries,
  type SearchEntry,
  type SearchIndex,
} from '../../domain/search/searchIndex';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useSearchIndex } from '../../features/search/useSearchIndex';
import type { LocalDate } from '../../shared/dates/localDate';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import {
  CARD_GAP,
  CARD_PADDING,
  LIST_DRAW_DISTANCE,
} from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryContent } from '../../shared/ui/QueryContent';
import { useBottomInset } from '../../shared/ui/screen/useBottomInset';
import { SearchResultRow } from './SearchResultRow';

type DateGroup = [LocalDate, SearchEntry[]];

type DateGroupCardProps = { group: DateGroup; terms: readonly string[] };

const DateGroupCard = ({
  group: [date, entries],
  terms,
}: DateGroupCardProps): ReactNode => (
  <View style={styles.group}>
    <Card unpadded caption={useFormatter().formatDate(date, 'full')}>
      {/* Index keys let FlashList recycle the rows along with the card. */}
      {entries.map((entry, index) => (
        <SearchResultRow key={index} entry={entry} terms={terms} />
      ))}
    </Card>
  </View>
);

type ResultListProps = { index: SearchIndex; searchText: string };

const ResultList = ({ index, searchText }: ResultListProps): ReactNode => {
  const { t } = useFormatter();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<DateGroup>>(null);
  const terms = parseSearchTerms(searchText);
  const entries = findMatchingEntries(index, terms);
  const countText = t('search.resultCount', { count: entries.length });

  useAnnouncement(terms.length > 0 ? countText : undefined);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <FlashList
      drawDistance={LIST_DRAW_DISTANCE}
      ref={listRef}
      data={groups(entries, ({ date }) => date)}
      keyExtractor={([date]) => date}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring to a row would hide the newer results that a changed search inserts above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        entries.length > 0 ? (
          <AppText variant="caption" color="muted" style={styles.count}>
            {countText}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        terms.length === 0 ? (
          <EmptyState
            icon={Search}
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        )
      }
      renderItem={({ item }) => <DateGroupCard group={item} terms={terms} />}
    />
  );
};

type SearchResultsProps = { searchText: string };

/** Memoized, so that a deferred `searchText` keeps the list out of the keystroke's own render. */
export const SearchResults = memo(
  ({ searchText }: SearchResultsProps): ReactNode => (
    <QueryContent query={useSearchIndex()}>
      {index => <ResultList index={index} searchText={searchText} />}
    </QueryContent>
  ),
);

const styles = StyleSheet.create({
  count: { paddingHorizontal: CARD_PADDING, paddingBottom: 8 },
  group: { paddingBottom: CARD_GAP },
});
