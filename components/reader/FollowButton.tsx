import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { usePoemPlayback } from '@/hooks/use-playback';
import { selectRecitedIndex } from '@/lib/playback/playback-state';
import { t } from '@/locales/i18n';
import { FLOATING_SHADOW, RADIUS } from '@/theme/tokens';

interface FollowButtonProps {
  poemId: string;
  onFollow(recitedIndex: number): void;
}

/** Renders nothing unless a couplet of the poem is being recited, or is paused. */
export function FollowButton({ poemId, onFollow }: FollowButtonProps): ReactNode {
  const recitedIndex = usePoemPlayback(poemId, selectRecitedIndex);
  if (recitedIndex === null) return null;
  return (
    <Button
      icon="headset-outline"
      label={t('playback.follow')}
      onPress={() => onFollow(recitedIndex)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
