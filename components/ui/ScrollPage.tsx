import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { SPACING } from '@/theme/tokens';

/** Scrolling content with the page margins, for a screen without a long list. */
export function ScrollPage({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
