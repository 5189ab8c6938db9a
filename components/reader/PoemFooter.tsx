import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFixedSheetHeight } from '@/components/ui/FixedSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Ornament } from '@/components/ui/Ornament';
import { useBook } from '@/contexts/BookContext';
import { useIsPoemLocked } from '@/hooks/use-access';
import { useAdjacentPoem } from '@/hooks/use-adjacent-poem';
import { formatShortLocation } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { ChapterInvitation } from './ChapterInvitation';

/** Clears the tallest bar with a snackbar. It is constant, so a change of bars never moves the text. */
const BAR_CLEARANCE = 216;

interface PoemFooterProps {
  poem: Poem;
  /** Called before the next poem opens. */
  onNextPoem(): void;
}

export function PoemFooter({ poem, onNextPoem }: PoemFooterProps): ReactNode {
  const next = useAdjacentPoem(poem, 1);
  // The last couplet can scroll above its sheet.
  const minHeight = useFixedSheetHeight() + SPACING.sm;

  function openNextPoem(): void {
    onNextPoem();
    next?.openPoem();
  }

  return (
    <View style={[styles.footer, { minHeight }]}>
      <Ornament />
      {next ? (
        <NextPoemLink poem={next.poem} onPress={openNextPoem} />
      ) : (
        <AppText variant="poemTitle" color="accentText" isCentered>
          {t('reader.endOfBook')}
        </AppText>
      )}
    </View>
  );
}

function NextPoemLink({ poem, onPress }: { poem: Poem; onPress(): void }): ReactNode {
  const book = useBook();
  const isLocked = useIsPoemLocked(poem.id);
  if (isLocked) return <ChapterInvitation poem={poem} onPress={onPress} />;
  return (
    <Card>
      <ListRow
        title={poem.name}
        detail={joinLabels(t('reader.nextPoem'), formatShortLocation(book, poem))}
        label={joinLabels(t('reader.nextPoem'), poem.name)}
        trailing={<DisclosureIcon />}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xxl, padding: SPACING.lg, paddingBottom: BAR_CLEARANCE },
});
