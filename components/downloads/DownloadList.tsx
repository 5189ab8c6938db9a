import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { useBook } from '@/contexts/BookContext';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useEntitlement } from '@/contexts/EntitlementContext';
import type { AudioTrack } from '@/lib/book/book-package';
import { listSectionDownloads, type SectionDownloads } from '@/lib/downloads/section-downloads';
import { SPACING } from '@/theme/tokens';
import { DownloadsSummary } from './DownloadsSummary';
import { SectionDownloadsRow } from './SectionDownloadsRow';
import { TrackRow } from './TrackRow';

type Row =
  | { type: 'section'; summary: SectionDownloads; isExpanded: boolean }
  | { type: 'track'; track: AudioTrack; isLast: boolean };

interface DownloadListProps {
  initialSectionId: string | undefined;
  onDeleteAll(): void;
}

export function DownloadList({ initialSectionId, onDeleteAll }: DownloadListProps): ReactNode {
  const summaries = listSectionDownloads(useBook(), useStore(useDownloadQueue()), useEntitlement());
  const [expandedIds, setExpandedIds] = useState(initialSectionId ? [initialSectionId] : []);

  function toggleSection(sectionId: string): void {
    setExpandedIds((ids) =>
      ids.includes(sectionId) ? ids.filter((id) => id !== sectionId) : [...ids, sectionId],
    );
  }

  return (
    <List
      hasMargins
      data={summaries.flatMap((summary) => createRows(summary, expandedIds))}
      keyExtractor={(row) => (row.type === 'section' ? row.summary.section.id : row.track.id)}
      getItemType={(row) => row.type}
      ListHeaderComponent={<DownloadsSummary onDeleteAll={onDeleteAll} />}
      renderItem={({ item: row }) =>
        row.type === 'section' ? (
          <Card isLast={!row.isExpanded} style={styles.section}>
            <SectionDownloadsRow
              summary={row.summary}
              isExpanded={row.isExpanded}
              onToggle={() => toggleSection(row.summary.section.id)}
            />
          </Card>
        ) : (
          <Card isFirst={false} isLast={row.isLast}>
            <TrackRow track={row.track} />
          </Card>
        )
      }
    />
  );
}

function createRows(summary: SectionDownloads, expandedIds: string[]): Row[] {
  const tracks = expandedIds.includes(summary.section.id) ? summary.tracks : [];
  return [
    { type: 'section', summary, isExpanded: tracks.length > 0 },
    ...tracks.map((track): Row => ({ type: 'track', track, isLast: track === tracks.at(-1) })),
  ];
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.md },
});
