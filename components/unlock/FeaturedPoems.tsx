import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useBook } from '@/contexts/BookContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { selectFeaturedPoems } from '@/lib/access/paid-content';
import { formatSectionName } from '@/lib/book/book-labels';
import type { Poem, Section } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { RADIUS, SPACING } from '@/theme/tokens';

interface FeaturedPoemsProps {
  section: Section;
  excludedPoem?: Poem;
}

/** The names of some poems of a locked section, and the number of the others. */
export function FeaturedPoems({ section, excludedPoem }: FeaturedPoemsProps): ReactNode {
  const styles = useStyles(styleSheets);
  const book = useBook();
  const poems = section.poemIds.filter((poemId) => poemId !== excludedPoem?.id).map(book.getPoem);
  if (poems.length === 0) return null;

  const names = selectFeaturedPoems(poems).map((poem) => poem.name);
  const otherCount = poems.length - names.length;
  const labels = otherCount > 0 ? [...names, t('unlock.otherPoems', { total: otherCount })] : names;
  const caption = excludedPoem
    ? t('unlock.alsoInSection', { section: formatSectionName(section) })
    : t('unlock.inSection', { section: section.label });
  return (
    <Card accessible aria-label={joinLabels(caption, ...labels)} style={styles.card}>
      <AppText variant="caption" color="textSubtle">
        {caption}
      </AppText>
      <View style={styles.chips}>
        {labels.map((label) => (
          <View key={label} style={styles.chip}>
            <AppText variant="captionStrong">{label}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.surfaceMuted,
  },
}));
