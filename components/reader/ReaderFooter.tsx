import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFixedSheetHeight } from '@/components/ui/FixedSheet';

interface ReaderFooterProps {
  /** An open `FixedSheet`, which covers the bars. */
  sheet: ReactNode;
  onHeightChange(height: number): void;
  /** The bars. */
  children: ReactNode;
}

/** Has the height of whatever covers the bottom of the text, so that snackbars stay above it. */
export function ReaderFooter({ sheet, onHeightChange, children }: ReaderFooterProps): ReactNode {
  const sheetHeight = useFixedSheetHeight();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.footer, { minHeight: sheet ? sheetHeight : insets.bottom }]}
    >
      <View
        collapsable={false}
        aria-hidden={Boolean(sheet)}
        style={Boolean(sheet) && styles.covered}
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  covered: { opacity: 0 },
});
