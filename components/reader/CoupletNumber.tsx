import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { COUPLET_GUTTER_WIDTH, STACKED_GUTTER_WIDTH } from '@/lib/reading/couplet-layout';
import { formatNumber } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

interface CoupletNumberProps extends Pick<PressableProps, 'onPress' | 'onLongPress'> {
  coupletIndex: number;
  isFavorite: boolean;
  isStacked: boolean;
}

/** Not a screen reader element: the couplet's own action starts a selection. */
export function CoupletNumber({
  coupletIndex,
  isFavorite,
  isStacked,
  ...pressProps
}: CoupletNumberProps): ReactNode {
  const { verseRuns } = useBookFonts();
  return (
    <Pressable
      accessible={false}
      focusable={false}
      {...pressProps}
      style={[styles.gutter, verseRuns.gutter, isStacked && styles.stackedGutter]}
    >
      {isFavorite && <Icon name="star" size={11} color="accentIcon" />}
      <AppText variant="caption" color="textSubtle" maxFontScale={1}>
        {formatNumber(coupletIndex + 1)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  gutter: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: COUPLET_GUTTER_WIDTH,
  },
  stackedGutter: {
    justifyContent: 'flex-start',
    minWidth: STACKED_GUTTER_WIDTH,
    paddingTop: SPACING.sm,
  },
});
