import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadNote } from '@/components/downloads/DownloadNote';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasSource } from '@/hooks/use-playback';
import type { AudioTrack } from '@/lib/book/book-package';
import { getDurationMs } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { formatDuration } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

interface ListenButtonProps {
  track: AudioTrack;
  /** Shows only the duration under the title. */
  isNarrow: boolean;
  onPress(): void;
}

/** Play for a track that is not loaded, with its duration and reciter, or why it cannot play. */
export function ListenButton({ track, isNarrow, onPress }: ListenButtonProps): ReactNode {
  const hasSource = useHasSource(track);
  const [wasRefused, setWasRefused] = useState(false);
  const isError = wasRefused && !hasSource && !isNarrow;
  const duration = formatDuration(getDurationMs(track));
  const detail = hasSource ? joinLabels(duration, track.reciter) : t('playback.offline');
  useAnnouncement(isError ? detail : null);

  function handlePress(): void {
    // A notice would repeat the message that the button already shows.
    if (!hasSource && !isNarrow) setWasRefused(true);
    else onPress();
  }

  return (
    <Control
      label={joinLabels(t('playback.play'), detail)}
      onPress={handlePress}
      style={styles.button}
    >
      <Circle size={40} color="highlight">
        <Icon name={hasSource ? 'play' : 'cloud-offline-outline'} size={20} color="accentText" />
      </Circle>
      <View style={styles.texts}>
        <View style={!isNarrow && styles.line}>
          {(hasSource || isNarrow) && (
            <AppText variant="label" isCompact>
              {t('playback.listen')}
            </AppText>
          )}
          <AppText
            variant="caption"
            color={isError ? 'danger' : 'textSubtle'}
            isCompact
            numberOfLines={2}
            style={styles.detail}
          >
            {isNarrow ? duration : detail}
          </AppText>
        </View>
        {!isNarrow && <DownloadNote audioId={track.id} />}
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detail: { flexShrink: 1 },
});
