import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import { MAX_RESULT_COUNT } from '@/lib/search/result-cap';
import type { SearchResults, SearchScope } from '@/lib/search/search';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { RecentQueries } from './RecentQueries';
import { ResultCard } from './ResultCard';
import { createResultRows, type ResultRow } from './result-rows';

/** Each keystroke renders every mounted row, so none is mounted beyond the viewport until a scroll. */
const TYPING_LIST_PROPS = { drawDistance: 0 };

interface ResultListProps {
  query: string;
  scope: SearchScope;
  /** Null while the query is too short. The list stays mounted, which speeds up the first results. */
  results: SearchResults | null;
  onSelectQuery(query: string): void;
  onOpen(): void;
}

export function ResultList({
  query,
  scope,
  results,
  onSelectQuery,
  onOpen,
}: ResultListProps): ReactNode {
  const book = useBook();
  const searchKey = `${scope}:${query}`;
  const listRef = useScrollReset<ResultRow>(searchKey);
  const [scrolledSearchKey, setScrolledSearchKey] = useState<string | null>(null);
  const rows = results ? createResultRows(book, results) : [];
  return (
    <List
      ref={listRef}
      hasMargins
      {...(scrolledSearchKey !== searchKey && TYPING_LIST_PROPS)}
      onScroll={() => setScrolledSearchKey(searchKey)}
      data={rows}
      // Without a keyExtractor, a keystroke updates each row in place and keeps the reading order.
      ListHeaderComponent={
        results ? (
          <ResultSummary isEmpty={rows.length === 0} totalCount={results.totalCount} />
        ) : (
          <RecentQueries onSelect={onSelectQuery} />
        )
      }
      renderItem={({ item: row }) => (
        <>
          {row.isFirst && <Heading title={t('search.group', row.group)} />}
          <ResultCard row={row} query={query} onOpen={onOpen} />
        </>
      )}
    />
  );
}

function ResultSummary({
  isEmpty,
  totalCount,
}: {
  isEmpty: boolean;
  totalCount: number;
}): ReactNode {
  if (isEmpty) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.nothingFound')}
        message={t('search.nothingFoundTip')}
      />
    );
  }
  if (totalCount <= MAX_RESULT_COUNT) return null;
  return (
    <AppText variant="caption" color="accentText" isCentered style={styles.capped}>
      {t('search.capped', { shown: MAX_RESULT_COUNT, total: totalCount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  capped: { paddingTop: SPACING.sm },
});
