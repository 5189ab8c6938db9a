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
import { getTotalBytes } from '@/lib/downloads/download-status';
import type { SectionDownloads } from '@/lib/downloads/section-downloads';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { formatSize } from './download-labels';
import { SectionNotes } from './SectionNotes';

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
    <>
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
      {/* Above expanded rows, a note that appears would move their buttons. */}
      {!isExpanded && <SectionNotes summary={summary} />}
    </>
  );
}

interface SectionActionProps {
  summary: SectionDownloads;
  onEnqueue?(): void;
}

function SectionAction({ summary, onEnqueue }: SectionActionProps): ReactNode {
  const queue = useDownloadQueue();
  const { section, isLocked, tracks, doneCount, activeCount } = summary;
  if (isLocked) return <DisclosureIcon isLocked />;
  if (doneCount === tracks.length) {
    return <Icon name="checkmark-circle" size={22} color="success" />;
  }

  const isRunning = activeCount > 0;
  const label = isRunning ? t('downloads.pauseSection') : t('downloads.downloadSection');
  const enqueueTracks = (): void => {
    queue.enqueueDownloads(tracks);
    onEnqueue?.();
  };
  return (
    <Control
      label={joinLabels(label, section.title)}
      onPress={isRunning ? () => queue.pauseDownloads(tracks) : enqueueTracks}
      style={styles.action}
    >
      <Badge label={label} />
    </Control>
  );
}

function formatSummary({ isLocked, tracks, doneCount }: SectionDownloads): string {
  if (isLocked) return t('common.fullVersion');
  if (doneCount === 0) return formatSize(getTotalBytes(tracks));
  return t('downloads.sectionProgress', { done: doneCount, total: tracks.length });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  titles: { flex: 1, paddingEnd: SPACING.xs },
  action: { justifyContent: 'center' },
});
