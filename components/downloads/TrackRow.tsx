import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useBook } from '@/contexts/BookContext';
import { useDownload, useRunDownloadAction } from '@/hooks/use-download';
import { formatPoemName } from '@/lib/book/book-labels';
import type { AudioTrack } from '@/lib/book/book-package';
import {
  type DownloadAction,
  getDiscardAction,
  getPrimaryAction,
} from '@/lib/downloads/download-actions';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SIZE, SPACING } from '@/theme/tokens';
import { DownloadNote } from './DownloadNote';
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
  const poemName = formatPoemName(useBook().getPoem(track.poemId));
  const { status, percent } = useDownload(track.id);
  const runAction = useRunDownloadAction(track);
  const isDone = status === 'done';

  function renderButton(action: DownloadAction | null): ReactNode {
    if (action === null) return null;
    return (
      <IconButton
        icon={ACTION_ICONS[action]}
        size={22}
        color="textSubtle"
        label={joinLabels(t(`downloads.action.${action}`), poemName)}
        onPress={() => runAction(action)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="detail">{poemName}</AppText>
        {isDone || status === 'none' ? (
          <AppText variant="caption" color="textSubtle">
            {joinLabels(isDone && t('downloads.status.done'), formatSize(track.bytes))}
          </AppText>
        ) : (
          <>
            <DownloadNote audioId={track.id} />
            {(status === 'downloading' || percent > 0) && <ProgressBar progress={percent / 100} />}
          </>
        )}
      </View>
      {renderButton(getDiscardAction(status))}
      <View style={styles.primarySlot}>
        {renderButton(getPrimaryAction(status, percent))}
        {isDone && <Icon name="checkmark-circle" size={22} color="success" />}
      </View>
    </View>
  );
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
  primarySlot: { width: SIZE.touchTarget, alignItems: 'center' },
});
