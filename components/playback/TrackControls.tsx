import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { DownloadNote } from '@/components/downloads/DownloadNote';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePoemPlayback } from '@/hooks/use-playback';
import type { AudioTrack } from '@/lib/book/book-package';
import { isPlaybackActive } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';
import { PlayButton } from './PlayButton';
import { STATUS_NOTES } from './playback-labels';
import { RateButton } from './RateButton';
import { RepeatChip } from './RepeatChip';
import { SeekBar } from './SeekBar';
import { SkipButton } from './SkipButton';

interface TrackControlsProps {
  track: AudioTrack;
  onPlay(): void;
}

/** The Reader's audio bar while its own track is loaded. */
export function TrackControls({ track, onPlay }: TrackControlsProps): ReactNode {
  const status = usePoemPlayback(track.poemId, (state) => state.status);
  const isFocused = useIsFocused();
  const note = STATUS_NOTES[status];
  useAnnouncement(status === 'offline' ? t('playback.offline') : null);
  return (
    <>
      {isFocused && isPlaybackActive(status) && <KeepAwake />}
      <View style={styles.header}>
        <View style={styles.notes}>
          <AppText
            variant="caption"
            color={note?.color ?? 'textSubtle'}
            maxFontScale={COMPACT_FONT_SCALE}
            style={styles.note}
          >
            {note?.text ?? t('playback.reciter', { reciter: track.reciter })}
          </AppText>
          <DownloadNote audioId={track.id} />
        </View>
        <RepeatChip />
      </View>
      <SeekBar track={track} />
      <View style={styles.transport}>
        <View style={styles.downloadSlot}>
          <DownloadButton track={track} />
        </View>
        <SkipButton direction="rewind" />
        <PlayButton track={track} status={status} size={52} onPlay={onPlay} />
        <SkipButton direction="forward" />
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
  // Overlaps the slider's empty top edge, where only the chip takes touches from it.
  header: {
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.sm,
  },
  notes: {
    flex: 1,
    pointerEvents: 'none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
  note: { flexShrink: 1 },
  // Media controls run left to right in an RTL interface too.
  transport: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
  },
  downloadSlot: { flex: 1, alignItems: 'flex-end' },
  rateSlot: { flex: 1, alignItems: 'flex-start' },
});
