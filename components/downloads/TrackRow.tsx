import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useBook } from '@/contexts/BookContext';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useIsPoemLocked } from '@/hooks/use-access';
import { useDownload } from '@/hooks/use-download';
import { formatPoemName } from '@/lib/book/book-labels';
import type { AudioTrack } from '@/lib/book/book-package';
import type { DownloadStatus } from '@/lib/downloads/download-status';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { DownloadNote } from './DownloadNote';
import { type DownloadAction, PRIMARY_ACTIONS, runDownloadAction } from './download-actions';
import { formatSize } from './download-labels';

const ACTION_ICONS: Record<DownloadAction, IconName> = {
  download: 'cloud-download-outline',
  cancel: 'close',
  pause: 'pause',
  resume: 'arrow-down-circle-outline',
  retry: 'refresh',
  delete: 'trash-outline',
};

export function TrackRow({ track }: { track: AudioTrack }): ReactNode {
  const queue = useDownloadQueue();
  const poemName = formatPoemName(useBook().getPoem(track.poemId));
  const { status, progress } = useDownload(track.id);
  const actions = listActions(status, useIsPoemLocked(track.poemId));
  const isDone = status === 'done';
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="detail">{poemName}</AppText>
        {(isDone || status === 'none') && (
          <AppText variant="caption" color={isDone ? 'success' : 'textSubtle'}>
            {joinLabels(isDone && t('downloads.status.done'), formatSize(track.bytes))}
          </AppText>
        )}
        <DownloadNote audioId={track.id} />
        {(status === 'downloading' || status === 'paused') && <ProgressBar progress={progress} />}
      </View>
      {actions.map((action) => (
        <IconButton
          key={action}
          icon={ACTION_ICONS[action]}
          size={22}
          color="textSubtle"
          label={joinLabels(t(`downloads.action.${action}`), poemName)}
          onPress={() => runDownloadAction(queue, track, action)}
        />
      ))}
    </View>
  );
}

function listActions(status: DownloadStatus, isLocked: boolean): DownloadAction[] {
  if (isLocked) return ['delete'];
  const isStopped = status === 'paused' || status === 'failed';
  return isStopped ? [PRIMARY_ACTIONS[status], 'cancel'] : [PRIMARY_ACTIONS[status]];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
