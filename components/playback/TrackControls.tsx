import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { DownloadNote } from '@/components/downloads/DownloadNote';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePoemPlayback } from '@/hooks/use-playback';
import type { AudioTrack } from '@/lib/book/book-package';
import { isPlaybackActive } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { PlayButton } from './PlayButton';
import { STATUS_NOTES } from './playback-labels';
import { RateButton } from './RateButton';
import { SEEK_STEP_MS, SeekBar } from './SeekBar';

interface TrackControlsProps {
  track: AudioTrack;
  onPlay(): void;
}

export function TrackControls({ track, onPlay }: TrackControlsProps): ReactNode {
  const playback = usePlaybackController();
  const status = usePoemPlayback(track.poemId, (state) => state.status);
  const isFocused = useIsFocused();
  const note = STATUS_NOTES[status];
  useAnnouncement(status === 'offline' ? t('playback.offline') : null);
  return (
    <>
      {isFocused && isPlaybackActive(status) && <KeepAwake />}
      <View style={styles.notes}>
        <AppText variant="caption" color={note?.color ?? 'textSubtle'} style={styles.note}>
          {note?.text ?? t('playback.reciter', { reciter: track.reciter })}
        </AppText>
        <DownloadNote audioId={track.id} />
      </View>
      <SeekBar track={track} />
      <View style={styles.transport}>
        <View style={styles.downloadSlot}>
          <DownloadButton track={track} />
        </View>
        <IconButton
          icon="replay-10"
          size={28}
          label={t('playback.rewind')}
          disabled={status === 'idle'}
          onPress={() => playback.seekBy(-SEEK_STEP_MS)}
        />
        <PlayButton track={track} status={status} size={52} onPlay={onPlay} />
        <IconButton
          icon="forward-10"
          size={28}
          label={t('playback.forward')}
          disabled={status === 'idle'}
          onPress={() => playback.seekBy(SEEK_STEP_MS)}
        />
        <View style={styles.rateSlot}>
          <RateButton />
        </View>
      </View>
    </>
  );
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  notes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  note: { flexShrink: 1 },
  // Media controls run left to right in an RTL interface too.
  transport: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
  downloadSlot: { flex: 1, alignItems: 'flex-end' },
  rateSlot: { flex: 1, alignItems: 'flex-start' },
});
