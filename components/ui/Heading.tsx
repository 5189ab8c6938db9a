import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';

/** The title of a group of rows or controls. */
export function Heading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
