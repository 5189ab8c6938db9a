import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { DownloadNote } from '@/components/downloads/DownloadNote';
import { PoemFavoriteButton } from '@/components/favorites/PoemFavoriteButton';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletId } from '@/lib/book/book';
import { formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { joinLabels } from '@/locales/labels';
import { formatNumber } from '@/locales/numbers';
import { SIZE, SPACING } from '@/theme/tokens';

export function PoemRow({ poem }: { poem: Poem }): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const book = useBook();
  const { verse } = useBookFonts();
  const { first } = book.getCouplet(formatCoupletId(poem.id, 0));
  const track = book.findTrack(poem.audioId);
  return (
    <View style={styles.row}>
      <Control
        label={joinLabels(formatPoemName(poem), first)}
        onPress={() => navigation.navigate('Reader', { poemId: poem.id })}
        style={styles.link}
      >
        <AppText variant="detail" color="textSubtle" isCentered isCompact style={styles.number}>
          {formatNumber(poem.order + 1)}
        </AppText>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{poem.title}</AppText>
          <AppText color="textMuted" variant={verse}>
            {first}
          </AppText>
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
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  number: { width: SIZE.button },
  text: { flex: 1 },
}));
