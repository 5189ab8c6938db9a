import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { BottomInsetContext } from '@/contexts/BottomInsetContext';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { Snackbars } from './Snackbars';

interface ScreenProps {
  header: ReactNode;
  /** Replaces the compact player, and handles the bottom safe area itself. */
  footer?: ReactNode;
  /** Floats over the bottom of the content, above the snackbars. */
  floating?: ReactNode;
  /** An open `Sheet`. It hides the rest of the screen from screen readers. */
  sheet?: ReactNode;
  /** Lets the content fill a tablet's width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floating,
  sheet,
  isFullWidth = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles(styleSheets);
  const insets = useSafeAreaInsets();
  const hasMiniPlayer = useStore(usePlaybackController(), (state) => state.track !== null);
  const bottomInset = footer || hasMiniPlayer ? 0 : insets.bottom;
  const [overlayHeight, setOverlayHeight] = useState(0);

  // The height never shrinks: a list at its end would move under the finger when a snackbar expires.
  function reserveOverlayHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setOverlayHeight(Math.max(overlayHeight, layout.height + SPACING.md));
  }

  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        // A flattened view would reparent its native children each time aria-hidden changes.
        collapsable={false}
        aria-hidden={Boolean(sheet)}
        style={styles.screen}
      >
        {header}
        <View style={[styles.content, !isFullWidth && CONTENT_COLUMN]}>
          <BottomInsetContext value={{ safeArea: bottomInset, overlay: overlayHeight }}>
            {children}
          </BottomInsetContext>
          <View
            onLayout={reserveOverlayHeight}
            style={[styles.floating, { bottom: bottomInset + SPACING.md }]}
          >
            {floating}
            <Snackbars />
          </View>
        </View>
        {footer ?? (
          <View style={{ paddingBottom: insets.bottom - bottomInset }}>
            <MiniPlayer />
          </View>
        )}
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  floating: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
