import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { useTemporaryValue } from '@/hooks/use-temporary-value';
import type { AudioTrack } from '@/lib/book/book-package';
import { listSectionDownloads, type SectionDownloads } from '@/lib/downloads/section-downloads';
import { SPACING } from '@/theme/tokens';
import { DownloadsSummary } from './DownloadsSummary';
import type { DeleteRequest } from './delete-request';
import { SectionDownloadsRow } from './SectionDownloadsRow';
import { SectionUsageRow } from './SectionUsageRow';
import { TrackRow } from './TrackRow';

const HIGHLIGHT_TIMEOUT_MS = 2500;

type Row =
  | { type: 'section'; summary: SectionDownloads; isExpanded: boolean }
  | { type: 'usage'; summary: SectionDownloads }
  | { type: 'track'; track: AudioTrack; isLast: boolean };

interface DownloadListProps {
  /** The list opens at this poem's row, and highlights it briefly. */
  initialPoemId: string | null;
  onDelete(request: DeleteRequest): void;
}

export function DownloadList({ initialPoemId, onDelete }: DownloadListProps): ReactNode {
  const styles = useStyles(styleSheets);
  const book = useBook();
  const listRef = useRef<FlashListRef<Row>>(null);
  const summaries = listSectionDownloads(book, useStore(useDownloadQueue()), useEntitlement());
  const highlightedPoemId = useTemporaryValue(initialPoemId, HIGHLIGHT_TIMEOUT_MS);
  const [expandedIds, setExpandedIds] = useState(
    initialPoemId ? [book.getPoem(initialPoemId).sectionId] : [],
  );
  const rows = summaries.flatMap((summary) => createRows(summary, expandedIds));

  function toggleSection(sectionId: string): void {
    setExpandedIds((ids) =>
      ids.includes(sectionId) ? ids.filter((id) => id !== sectionId) : [...ids, sectionId],
    );
  }

  function scrollToInitialRow(): void {
    const index = rows.findIndex(
      (row) => row.type === 'track' && row.track.poemId === initialPoemId,
    );
    if (index >= 0) listRef.current?.scrollToIndex({ index, animated: false, viewPosition: 0.5 });
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case 'section':
        return (
          <Card isLast={!row.isExpanded} style={styles.section}>
            <SectionDownloadsRow
              summary={row.summary}
              isExpanded={row.isExpanded}
              onToggle={() => toggleSection(row.summary.section.id)}
            />
          </Card>
        );
      case 'usage':
        return (
          <Card isFirst={false} isLast={false}>
            <SectionUsageRow summary={row.summary} onDelete={onDelete} />
          </Card>
        );
      case 'track':
        return (
          <Card
            isFirst={false}
            isLast={row.isLast}
            style={row.track.poemId === highlightedPoemId && styles.highlighted}
          >
            <TrackRow track={row.track} />
          </Card>
        );
    }
  }

  return (
    <List
      ref={listRef}
      hasMargins
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      ListHeaderComponent={<DownloadsSummary onDelete={onDelete} />}
      renderItem={renderRow}
      onLoad={scrollToInitialRow}
    />
  );
}

function createRows(summary: SectionDownloads, expandedIds: string[]): Row[] {
  const { section, tracks } = summary;
  const isExpanded = expandedIds.includes(section.id) && tracks.length > 0;
  const sectionRow: Row = { type: 'section', summary, isExpanded };
  if (!isExpanded) return [sectionRow];
  return [
    sectionRow,
    { type: 'usage', summary },
    ...tracks.map((track): Row => ({ type: 'track', track, isLast: track === tracks.at(-1) })),
  ];
}

function getRowKey(row: Row): string {
  return `${row.type}:${row.type === 'track' ? row.track.id : row.summary.section.id}`;
}

const styleSheets = createStyleSheets((colors) => ({
  section: { marginTop: SPACING.md },
  highlighted: { backgroundColor: colors.highlight },
}));
