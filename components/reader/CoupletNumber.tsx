import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COUPLET_GUTTER_WIDTH } from '@/lib/reading/couplet-layout';
import { formatNumber } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';

interface CoupletNumberProps {
  coupletIndex: number;
  isFavorite: boolean;
  /** A stacked couplet has room for both the number and the star. */
  isStacked: boolean;
  onPress(): void;
}

/** Not a screen reader element: the couplet's own action starts a selection. */
export function CoupletNumber({
  coupletIndex,
  isFavorite,
  isStacked,
  onPress,
}: CoupletNumberProps): ReactNode {
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={onPress}
      style={[styles.gutter, isStacked && styles.stackedGutter]}
    >
      {(isStacked || !isFavorite) && (
        <AppText variant="caption" color="textSubtle" maxFontScale={1}>
          {formatNumber(coupletIndex + 1)}
        </AppText>
      )}
      {isFavorite && <Icon name="star" size={13} color="accentIcon" />}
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
  stackedGutter: { justifyContent: 'flex-start', minWidth: SPACING.xxxl, paddingTop: SPACING.xs },
});
