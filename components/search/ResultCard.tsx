import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoupletLink } from '@/components/book/CoupletLink';
import { EntryRow } from '@/components/glossary/EntryRow';
import { Card } from '@/components/ui/Card';
import { findCoupletHighlights } from '@/lib/search/highlight';
import { SPACING } from '@/theme/tokens';
import { PoemResult } from './PoemResult';
import type { ResultRow } from './result-rows';

interface ResultCardProps {
  row: ResultRow;
  query: string;
  onOpen(): void;
}

/** Each poem has a card of its own. The couplets or entries of a group share one. */
export function ResultCard({ row, query, onOpen }: ResultCardProps): ReactNode {
  if (row.kind === 'poem') {
    return (
      <Card style={!row.isLast && styles.spaced}>
        <PoemResult poem={row.item} query={query} onOpen={onOpen} />
      </Card>
    );
  }
  return (
    <Card isFirst={row.isFirst} isLast={row.isLast}>
      {row.kind === 'entry' ? (
        <EntryRow entry={row.item} query={query} onOpen={onOpen} />
      ) : (
        <CoupletLink
          couplet={row.item}
          highlights={findCoupletHighlights(row.item, query, row.kind)}
          showsSection={row.kind !== 'exact'}
          onOpen={onOpen}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: SPACING.sm },
});
