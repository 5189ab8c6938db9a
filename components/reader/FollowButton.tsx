import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { selectRecitedIndex, usePoemPlayback } from '@/hooks/use-playback';
import { isPlaybackActive } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import { FLOATING_SHADOW, RADIUS } from '@/theme/tokens';

interface FollowButtonProps {
  poemId: string;
  isFollowing: boolean;
  onFollow(): void;
  scrollToCouplet(coupletIndex: number): void;
}

/**
 * Scrolls to each recited couplet while `isFollowing`, and otherwise offers to. It subscribes to
 * the cues itself, so that the Reader does not render on each one.
 */
export function FollowButton({
  poemId,
  isFollowing,
  onFollow,
  scrollToCouplet,
}: FollowButtonProps): ReactNode {
  const isFocused = useIsFocused();
  const recitedIndex = usePoemPlayback(poemId, (state) =>
    isFocused && isPlaybackActive(state.status) ? selectRecitedIndex(state) : null,
  );
  const handleRecitedIndex = useEffectEvent(scrollToCouplet);

  useEffect(() => {
    if (isFollowing && recitedIndex !== null) handleRecitedIndex(recitedIndex);
  }, [isFollowing, recitedIndex]);

  if (isFollowing || recitedIndex === null) return null;
  return (
    <Button
      icon="headset-outline"
      label={t('playback.follow')}
      onPress={onFollow}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
