import { Easing } from 'react-native-reanimated';
import { createStyleSheets } from '@/hooks/use-styles';
import { FLOATING_SHADOW, MOTION_DURATION_MS, RADIUS } from '@/theme/tokens';

export const SHEET_ANIMATION = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.exp) };

export const sheetStyleSheets = createStyleSheets((colors) => ({
  surface: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
}));
