import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { DownloadNote } from '@/components/downloads/DownloadNote';
import { PoemFavoriteButton } from '@/components/favorites/PoemFavoriteButton';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { Icon } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useProgress } from '@/contexts/ProgressContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletId } from '@/lib/book/book';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { findPoemProgress, getResumeIndex } from '@/lib/progress/poem-progress';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { formatNumber } from '@/locales/numbers';
import { SIZE, SPACING } from '@/theme/tokens';

export function PoemRow({ poem, isCurrent }: { poem: Poem; isCurrent: boolean }): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const book = useBook();
  const { listVerse } = useBookFonts();
  const isFinished = useProgress((records) => findPoemProgress(records, poem.id)?.isFinished);
  const resumeIndex = useProgress((records) => getResumeIndex(records, poem));
  const { first } = book.getCouplet(formatCoupletId(poem.id, 0));
  const track = book.findTrack(poem.audioId);
  const total = poem.coupletIds.length;
  const detail =
    resumeIndex > 0
      ? t('book.coupletProgress', { number: resumeIndex + 1, total })
      : t('book.coupletCount', { total });
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Control
        label={joinLabels(formatPoemName(poem), first, detail, isFinished && t('book.finished'))}
        onPress={() => navigation.navigate('Reader', { poemId: poem.id })}
        style={styles.link}
      >
        <View style={styles.number}>
          <AppText variant="detail" color="textSubtle" isCompact>
            {formatNumber(poem.order + 1)}
          </AppText>
          {isFinished && <Icon name="checkmark" size={16} color="success" />}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{poem.name}</AppText>
          <View style={styles.details}>
            <AppText color="textMuted" variant={listVerse} style={styles.verse}>
              {first}
            </AppText>
            <AppText
              variant="caption"
              color={resumeIndex > 0 ? 'accentText' : 'textSubtle'}
              style={styles.caption}
            >
              {detail}
            </AppText>
          </View>
          {track && <DownloadNote audioId={track.id} />}
        </View>
      </Control>
      {track && <DownloadButton track={track} />}
      <PoemFavoriteButton poem={poem} outlineColor="textSubtle" />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  currentRow: { backgroundColor: colors.highlight },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  number: { alignItems: 'center', width: SIZE.button },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  caption: { paddingBottom: SPACING.xs },
  verse: { flexShrink: 1 },
}));
