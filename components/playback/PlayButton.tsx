import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from '@/components/ui/Circle';
import { Control } from '@/components/ui/Control';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import type { AudioTrack } from '@/lib/book/book-package';
import { isPlaybackActive, type PlaybackStatus } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';

const APPEARANCES: Record<PlaybackStatus, { icon: IconName | null; label: string }> = {
  idle: { icon: 'play', label: t('playback.play') },
  buffering: { icon: null, label: t('playback.pause') },
  playing: { icon: 'pause', label: t('playback.pause') },
  paused: { icon: 'play', label: t('playback.play') },
  ended: { icon: 'refresh', label: t('playback.replay') },
  offline: { icon: 'cloud-offline-outline', label: t('common.retry') },
  failed: { icon: 'refresh', label: t('common.retry') },
};

interface PlayButtonProps {
  track: AudioTrack;
  status: PlaybackStatus;
  size: number;
  /** Added to the label where the screen has another poem's Play too. */
  poemName?: string;
  onPlay?(): void;
}

/** Pauses, resumes or retries the current track. */
export function PlayButton({ track, status, size, poemName, onPlay }: PlayButtonProps): ReactNode {
  const playback = usePlaybackController();
  const { icon, label } = APPEARANCES[status];

  function togglePlayback(): void {
    if (isPlaybackActive(status)) {
      playback.pause();
    } else {
      playback.play(track);
      onPlay?.();
    }
  }

  return (
    <Control
      label={poemName ? t('playback.poemAction', { action: label, poem: poemName }) : label}
      aria-busy={status === 'buffering'}
      onPress={togglePlayback}
      style={styles.button}
    >
      <Circle size={size} color="accent">
        {icon ? (
          <Icon name={icon} size={size / 2} color="onAccent" />
        ) : (
          <Spinner color="onAccent" />
        )}
      </Circle>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
