import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { usePoemPlayback } from '@/hooks/use-playback';
import type { AudioTrack } from '@/lib/book/book-package';
import { getDurationMs } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import { formatDuration } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

export const SEEK_STEP_MS = 10_000;

/** The only component that renders on each progress event. */
export function SeekBar({ track }: { track: AudioTrack }): ReactNode {
  const playback = usePlaybackController();
  const positionMs = usePoemPlayback(track.poemId, (state) => state.positionMs);
  // During a drag the slider's value is held, or each progress event would move the thumb back.
  const [drag, setDrag] = useState<{ startMs: number; currentMs: number } | null>(null);
  const elapsedTime = formatDuration(drag?.currentMs ?? positionMs);

  function seekTo(targetMs: number): void {
    setDrag(null);
    playback.seekTo(targetMs);
  }

  return (
    <View style={styles.row}>
      <TimeLabel time={elapsedTime} />
      <Slider
        label={t('playback.position')}
        valueText={elapsedTime}
        direction="ltr"
        value={drag?.startMs ?? positionMs}
        maximumValue={getDurationMs(track)}
        onSlidingStart={() => setDrag({ startMs: positionMs, currentMs: positionMs })}
        onValueChange={(currentMs) => setDrag((current) => current && { ...current, currentMs })}
        onSlidingComplete={seekTo}
        onAdjust={(step) => seekTo(positionMs + step * SEEK_STEP_MS)}
      />
      <TimeLabel time={formatDuration(getDurationMs(track))} />
    </View>
  );
}

function TimeLabel({ time }: { time: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSubtle" isCentered isCompact style={styles.time}>
      {time}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Media controls run left to right in an RTL interface too.
  row: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.xs },
  time: { minWidth: 34 },
});
