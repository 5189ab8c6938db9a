import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Control } from '@/components/ui/Control';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { t } from '@/locales/i18n';
import { SEEK_STEP_MS } from './SeekBar';

export function SkipButton({ direction }: { direction: 'rewind' | 'forward' }): ReactNode {
  const playback = usePlaybackController();
  return (
    <Control
      label={t(`playback.${direction}`)}
      onPress={() => playback.seekBy(direction === 'forward' ? SEEK_STEP_MS : -SEEK_STEP_MS)}
      style={styles.button}
    >
      <Circle size={40} color="surfaceMuted">
        <AppText variant="label" isCompact>
          {t(`playback.${direction}Step`)}
        </AppText>
      </Circle>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
