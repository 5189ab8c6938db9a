import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoupletLink } from '@/components/book/CoupletLink';
import { EntryRow } from '@/components/glossary/EntryRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useScrollReset } from '@/hooks/use-scroll-reset';
import { findCoupletHighlights, findNearHighlights } from '@/lib/search/highlight';
import { MAX_RESULT_COUNT, type SearchResults, type SearchScope } from '@/lib/search/search';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { RecentQueries } from './RecentQueries';
import { createResultRows, isGlossEntry, type ResultRow } from './result-rows';

/** Each keystroke renders every mounted row again, so few are mounted beyond the viewport. */
const DRAW_DISTANCE = 80;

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
  const listRef = useScrollReset<ResultRow>(`${scope}:${query}`);
  const findHighlights = results?.totalCount === 0 ? findNearHighlights : findCoupletHighlights;
  return (
    <List
      ref={listRef}
      hasMargins
      drawDistance={DRAW_DISTANCE}
      data={results ? createResultRows(book, results) : []}
      keyExtractor={(row) => row.result.id}
      getItemType={(row) => (isGlossEntry(row.result) ? 'entry' : 'couplet')}
      ListHeaderComponent={
        results ? (
          <ResultSummary totalCount={results.totalCount} />
        ) : (
          <RecentQueries onSelect={onSelectQuery} />
        )
      }
      renderItem={({ item: { result, heading, isLast } }) => (
        <>
          {heading !== null && <Heading title={heading} />}
          <Card isFirst={heading !== null} isLast={isLast}>
            {isGlossEntry(result) ? (
              <EntryRow entry={result} query={query} onOpen={onOpen} />
            ) : (
              <CoupletLink
                couplet={result}
                highlights={findHighlights(result, query)}
                onOpen={onOpen}
              />
            )}
          </Card>
        </>
      )}
    />
  );
}

function ResultSummary({ totalCount }: { totalCount: number }): ReactNode {
  if (totalCount === 0) {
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
