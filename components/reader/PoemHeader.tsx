import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { Ornament } from '@/components/ui/Ornament';
import { useAdjacentPoem } from '@/hooks/use-adjacent-poem';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';

export function PoemHeader({ poem }: { poem: Poem }): ReactNode {
  const previous = useAdjacentPoem(poem, -1);
  return (
    <View>
      {previous && (
        <Control
          label={joinLabels(t('reader.previousPoem'), previous.poem.name)}
          onPress={previous.openPoem}
          style={styles.previous}
        >
          <Icon name="chevron-forward" size={14} color="textSubtle" />
          <AppText variant="caption" color="textSubtle">
            {t('reader.previousPoem')}
          </AppText>
        </Control>
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="poemTitle" maxFontScale={COMPACT_FONT_SCALE} isCentered>
          {poem.name}
        </AppText>
        <AppText variant="caption" color="textSubtle" isCentered style={styles.sourceTitle}>
          {poem.title}
        </AppText>
        <Ornament />
        <AppText variant="detail" color="textMuted" isCentered style={styles.summary}>
          {poem.summary}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  previous: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    marginBottom: -SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    zIndex: 1,
  },
  titles: { paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.md },
  sourceTitle: { marginBottom: SPACING.sm },
  summary: { alignSelf: 'center', maxWidth: 520, marginTop: SPACING.md },
});
