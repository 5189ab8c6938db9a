import { type ReactNode, useLayoutEffect } from 'react';
import { PanResponder, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useStyles } from '@/hooks/use-styles';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SHEET_ANIMATION, sheetStyleSheets } from './sheet-style';

const WINDOW_FRACTION = 0.5;
/** The slide starts with the header in view, so the first frame already shows a response. */
const INITIAL_OFFSET_FRACTION = 0.8;
const CLOSE_DRAG_DISTANCE = 48;

interface FixedSheetProps extends SheetHeaderProps {
  /** The content starts at its top whenever this changes. */
  contentKey: string;
  children: ReactNode;
}

export function useFixedSheetHeight(): number {
  const { height } = useWindowDimensions();
  return Math.round(height * WINDOW_FRACTION);
}

/**
 * A sheet without a backdrop, which leaves the screen above it usable. Unlike `Sheet` it measures
 * nothing, so it slides in from the frame in which it mounts.
 */
export function FixedSheet({ contentKey, children, ...headerProps }: FixedSheetProps): ReactNode {
  const { title, onClose } = headerProps;
  const { surface } = useStyles(sheetStyleSheets);
  const insets = useSafeAreaInsets();
  const height = useFixedSheetHeight();
  const translateY = useSharedValue(height * INITIAL_OFFSET_FRACTION);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  useBackHandler(onClose);

  useLayoutEffect(() => translateY.set(withTiming(0, SHEET_ANIMATION)), [translateY]);

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dy }) => dy > SPACING.md,
    onPanResponderMove: (_event, { dy }) => translateY.set(Math.max(0, dy)),
    onPanResponderEnd: (_event, { dy }) => {
      if (dy > CLOSE_DRAG_DISTANCE) onClose();
      else translateY.set(withTiming(0, SHEET_ANIMATION));
    },
  });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      exiting={SlideOutDown}
      onAccessibilityEscape={onClose}
      style={[styles.sheet, surface, { height }, slideStyle]}
    >
      <View {...panHandlers}>
        <SheetHeader {...headerProps} />
      </View>
      <ScrollView
        key={contentKey}
        persistentScrollbar
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...CONTENT_COLUMN, position: 'absolute', bottom: 0 },
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
