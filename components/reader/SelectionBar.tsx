import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Control } from '@/components/ui/Control';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useFavoritesController, useIsFavorite } from '@/contexts/FavoritesContext';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { useTextActions } from '@/hooks/use-text-actions';
import type { Poem } from '@/lib/book/book-package';
import { findCueStartMs } from '@/lib/playback/cues';
import type { CoupletRange } from '@/lib/reading/couplet-range';
import { formatShareText } from '@/lib/reading/share-text';
import { t } from '@/locales/i18n';
import { RADIUS, SPACING } from '@/theme/tokens';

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
  isPrimary?: boolean;
  onPress(): void;
}

export function SelectionBar({ poem, range, onPlay, onDone }: SelectionBarProps): ReactNode {
  const styles = useStyles(styleSheets);
  const actions = useSelectionActions(poem, range, onPlay);
  return (
    <BottomBar>
      <View style={styles.row}>
        {actions.map(({ icon, label, isPrimary, onPress }) => (
          <Control
            key={label}
            label={label}
            onPress={() => {
              onPress();
              onDone();
            }}
            style={[styles.action, isPrimary && styles.primaryAction]}
          >
            <Icon name={icon} size={22} color={isPrimary ? 'onAccent' : 'text'} />
            <AppText
              variant="captionStrong"
              color={isPrimary ? 'onAccent' : 'text'}
              isCentered
              isCompact
              numberOfLines={2}
            >
              {label}
            </AppText>
          </Control>
        ))}
      </View>
    </BottomBar>
  );
}

function useSelectionActions(
  poem: Poem,
  range: CoupletRange,
  onPlay: () => void,
): SelectionAction[] {
  const book = useBook();
  const playback = usePlaybackController();
  const { toggleFavorite } = useFavoritesController();
  const { copyText, shareText } = useTextActions();
  const target = { poemId: poem.id, range };
  const isFavorite = useIsFavorite(target);
  const text = formatShareText(book, poem, range);
  const actions: SelectionAction[] = [
    {
      icon: isFavorite ? 'star' : 'star-outline',
      label: isFavorite ? t('favorites.remove') : t('favorites.add'),
      isPrimary: true,
      onPress: () => toggleFavorite(target),
    },
    { icon: 'copy-outline', label: t('selection.copy'), onPress: () => copyText(text) },
    { icon: 'share-social-outline', label: t('selection.share'), onPress: () => shareText(text) },
  ];
  const track = book.findTrack(poem.audioId);
  const startMs = track ? findCueStartMs(track.cues, range.fromIndex) : null;
  if (track && startMs !== null) {
    actions.push({
      icon: 'play-outline',
      label: t('selection.play'),
      onPress: () => {
        playback.play(track, startMs);
        onPlay();
      },
    });
  }
  return actions;
}

const styleSheets = createStyleSheets((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  primaryAction: { backgroundColor: colors.accent },
}));
