import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { Badge } from '@/components/ui/Badge';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import type { SectionDownloads } from '@/lib/downloads/section-downloads';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { formatSize } from './download-labels';

interface SectionDownloadsRowProps {
  summary: SectionDownloads;
  isExpanded: boolean;
  onToggle(): void;
}

export function SectionDownloadsRow({
  summary,
  isExpanded,
  onToggle,
}: SectionDownloadsRowProps): ReactNode {
  const navigation = useNavigation();
  const { section, tracks } = summary;
  const detail = joinLabels(section.label, formatSummary(summary));

  if (tracks.length === 0) {
    return (
      <ListRow
        title={section.title}
        detail={detail}
        trailing={<DisclosureIcon isLocked />}
        onPress={() => navigation.navigate('Section', { sectionId: section.id })}
      />
    );
  }
  return (
    <View style={styles.row}>
      <ListRow
        title={section.title}
        detail={detail}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.titles}
      />
      <SectionAction summary={summary} onEnqueue={isExpanded ? undefined : onToggle} />
      <IconButton
        aria-hidden
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="textSubtle"
        label={section.title}
        onPress={onToggle}
      />
    </View>
  );
}

interface SectionActionProps {
  summary: SectionDownloads;
  onEnqueue?(): void;
}

function SectionAction({ summary, onEnqueue }: SectionActionProps): ReactNode {
  const queue = useDownloadQueue();
  const { section, isLocked, tracks, doneCount, activeTracks } = summary;
  if (isLocked) return <DisclosureIcon isLocked />;
  if (doneCount === tracks.length)
    return <Icon name="checkmark-circle" size={22} color="success" />;

  const isRunning = doneCount + activeTracks.length === tracks.length;
  const label = isRunning ? t('downloads.pauseSection') : t('downloads.downloadSection');
  const enqueueTracks = (): void => {
    queue.enqueue(tracks);
    onEnqueue?.();
  };
  const pauseTracks = (): void => {
    // Last to first, or each pause would start the next queued track.
    for (const track of [...activeTracks].reverse()) queue.pause(track.id);
  };
  return (
    <Control
      label={joinLabels(label, section.title)}
      onPress={isRunning ? pauseTracks : enqueueTracks}
      style={styles.action}
    >
      <Badge label={label} />
    </Control>
  );
}

function formatSummary({ isLocked, tracks, doneCount }: SectionDownloads): string {
  if (isLocked) return t('common.fullVersion');
  if (doneCount === 0) return formatSize(tracks.reduce((bytes, track) => bytes + track.bytes, 0));
  return t('downloads.sectionProgress', { done: doneCount, total: tracks.length });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  titles: { flex: 1, paddingEnd: SPACING.xs },
  action: { justifyContent: 'center' },
});
