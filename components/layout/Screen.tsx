import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { createThemedStyles, useStyles } from '@/hooks/use-styles';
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
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" aria-hidden={Boolean(sheet)} style={styles.screen}>
        {header}
        <View style={[styles.content, !isFullWidth && CONTENT_COLUMN]}>
          {children}
          <View style={styles.floating}>
            {floating}
            <Snackbars />
          </View>
        </View>
        {footer ?? (
          <View style={{ paddingBottom: insets.bottom }}>
            <MiniPlayer />
          </View>
        )}
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  floating: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    bottom: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
