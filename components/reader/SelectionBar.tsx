import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Circle } from '@/components/ui/Circle';
import { Control } from '@/components/ui/Control';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useFavorite, useFavoritesController } from '@/contexts/FavoritesContext';
import { useListeningController } from '@/contexts/PlaybackContext';
import { useTextActions } from '@/hooks/use-text-actions';
import type { Poem } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';
import { findTimeRange } from '@/lib/playback/cues';
import { formatShareText } from '@/lib/reading/share-text';
import { t } from '@/locales/i18n';
import { SIZE, SPACING } from '@/theme/tokens';

/** The largest system font scale at which the captions of six actions fit 320 dp. */
const CAPTION_FONT_SCALE = 1.2;

interface SelectionBarProps {
  poem: Poem;
  range: CoupletRange;
  onPlay(): void;
  /** Called after any action. */
  onDone(): void;
}

interface SelectionAction {
  icon: IconName;
  label: string;
  /** The one word that is displayed, when `label` has several. */
  caption?: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function SelectionBar({ poem, range, onPlay, onDone }: SelectionBarProps): ReactNode {
  const actions = [
    ...useFavoriteActions(poem, range),
    ...useSharingActions(poem, range),
    ...usePlaybackActions(poem, range, onPlay),
  ];
  return (
    <BottomBar>
      <View style={styles.row}>
        {actions.map(({ icon, label, caption, isPrimary, onPress }) => (
          <Control
            key={label}
            label={label}
            onPress={() => {
              onPress();
              onDone();
            }}
            style={styles.action}
          >
            <Circle size={40} color={isPrimary ? 'accent' : 'surfaceMuted'}>
              <Icon name={icon} size={20} color={isPrimary ? 'onAccent' : 'text'} />
            </Circle>
            <AppText
              variant="captionStrong"
              isCentered
              isCompact
              maxFontScale={CAPTION_FONT_SCALE}
              style={styles.caption}
            >
              {caption ?? label}
            </AppText>
          </Control>
        ))}
      </View>
    </BottomBar>
  );
}

function useFavoriteActions(poem: Poem, range: CoupletRange): SelectionAction[] {
  const navigation = useNavigation();
  const { toggleFavorite } = useFavoritesController();
  const favorite = useFavorite(poem, range);
  const toggleAction = {
    isPrimary: true,
    onPress: () => toggleFavorite({ poemId: poem.id, range }),
  };
  if (!favorite) return [{ ...toggleAction, icon: 'star-outline', label: t('favorites.add') }];
  return [
    { ...toggleAction, icon: 'star', label: t('favorites.remove'), caption: t('common.delete') },
    {
      icon: 'create-outline',
      label: t('favorites.note.title'),
      onPress: () => navigation.navigate('Note', { favoriteId: favorite.id }),
    },
  ];
}

function useSharingActions(poem: Poem, range: CoupletRange): SelectionAction[] {
  const { copyText, shareText } = useTextActions();
  const text = formatShareText(useBook(), poem, range);
  return [
    { icon: 'copy-outline', label: t('selection.copy'), onPress: () => copyText(text) },
    { icon: 'share-social-outline', label: t('selection.share'), onPress: () => shareText(text) },
  ];
}

function usePlaybackActions(
  poem: Poem,
  range: CoupletRange,
  onPlay: () => void,
): SelectionAction[] {
  const { playTrack, repeatRange } = useListeningController();
  const track = useBook().findTrack(poem.audioId);
  const timeRange = track && findTimeRange(track.cues, range);
  if (!track || !timeRange) return [];
  return [
    {
      icon: 'play-outline',
      label: t('selection.play'),
      caption: t('selection.playCaption'),
      onPress: () => {
        playTrack(track, timeRange.startMs);
        onPlay();
      },
    },
    {
      icon: 'repeat',
      label: t('playback.repeat'),
      onPress: () => {
        repeatRange(track, range);
        onPlay();
      },
    },
  ];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm, paddingTop: SPACING.md },
  action: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  caption: { minWidth: SIZE.touchTarget },
});
