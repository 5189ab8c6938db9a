import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CoupletQuote } from '@/components/book/CoupletQuote';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Couplet, WordRef } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';

export interface WordOccurrence {
  couplet: Couplet;
  wordRef: WordRef;
}

interface WordSheetProps extends WordOccurrence {
  onClose(): void;
}

export function WordSheet({ couplet, wordRef, onClose }: WordSheetProps): ReactNode {
  const navigation = useNavigation();
  const bookFonts = useBookFonts();
  const entry = useBook().getGlossEntry(wordRef.glossId);
  useAnnouncement(t('glossary.definition', { headword: entry.headword, meaning: entry.meaning }));

  function openGlossaryEntry(): void {
    onClose();
    navigation.navigate('GlossaryEntry', { glossId: entry.id });
  }

  return (
    <Sheet title={entry.headword} titleFont={bookFonts.headword} onClose={onClose}>
      <AppText variant={bookFonts.meaning}>{entry.meaning}</AppText>
      <CoupletQuote couplet={couplet} highlights={[wordRef]} hasBorder />
      <Button
        variant="secondary"
        icon="book-outline"
        label={t('reader.openInGlossary')}
        onPress={openGlossaryEntry}
      >
        <AppText variant="caption" color="textSubtle">
          {t('reader.glossaryCount', { total: entry.coupletIds.length })}
        </AppText>
      </Button>
    </Sheet>
  );
}
