import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { List, type ListProps } from '@/components/ui/List';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { type GlossaryRow, isLetterHeading } from '@/lib/glossary/letter-rows';
import { SPACING } from '@/theme/tokens';
import { EntryRow } from './EntryRow';
import { SenseGroupRow } from './SenseGroupRow';

interface EntryListProps extends Omit<ListProps<GlossaryRow>, 'data' | 'renderItem'> {
  rows: GlossaryRow[];
  query?: string;
}

export function EntryList({ rows, query, ...listProps }: EntryListProps): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <List
      data={rows}
      keyExtractor={(row) => (isLetterHeading(row) ? row : row[0].id)}
      renderItem={({ item: row }) =>
        isLetterHeading(row) ? (
          <AppText role="heading" variant="title" color="accentText" style={styles.heading}>
            {row}
          </AppText>
        ) : (
          <View style={styles.entry}>
            {row.length === 1 ? (
              <EntryRow entry={row[0]} query={query} />
            ) : (
              <SenseGroupRow senses={row} query={query} />
            )}
          </View>
        )
      }
      {...listProps}
    />
  );
}

const styleSheets = createStyleSheets((colors) => ({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  entry: { borderBottomWidth: 1, borderColor: colors.divider },
}));
