import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { FixedSheet } from '@/components/ui/FixedSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletId } from '@/lib/book/book';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import type { Couplet, WordRef } from '@/lib/book/book-package';
import { listHardWords } from '@/lib/reading/hard-words';
import type { ReadonlyStore } from '@/lib/store/store';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { HardWordRow } from './HardWordRow';

export interface OpenCouplet {
  couplet: Couplet;
  /** The word that was tapped, if any. */
  wordRef: WordRef | null;
}

interface CoupletSheetProps {
  openCouplet: ReadonlyStore<OpenCouplet | null>;
  onChange(openCouplet: OpenCouplet): void;
  onClose(): void;
}

export function CoupletSheet({ openCouplet, onChange, onClose }: CoupletSheetProps): ReactNode {
  const book = useBook();
  const state = useStore(openCouplet);
  if (!state) return null;
  const { poemId, index } = state.couplet;

  function showCouplet(coupletIndex: number): void {
    const couplet = book.getCouplet(formatCoupletId(poemId, coupletIndex));
    onChange({ couplet, wordRef: null });
  }

  return (
    <FixedSheet
      title={formatCoupletNumber(index)}
      actions={
        <>
          <IconButton
            icon="chevron-up"
            isFilled
            label={t('reader.previousCouplet')}
            disabled={index === 0}
            onPress={() => showCouplet(index - 1)}
          />
          <IconButton
            icon="chevron-down"
            isFilled
            label={t('reader.nextCouplet')}
            disabled={index === book.getPoem(poemId).coupletIds.length - 1}
            onPress={() => showCouplet(index + 1)}
          />
        </>
      }
      contentKey={`${index}:${state.wordRef?.start}`}
      onClose={onClose}
    >
      <CoupletExplanation {...state} />
    </FixedSheet>
  );
}

function CoupletExplanation({ couplet, wordRef }: OpenCouplet): ReactNode {
  const styles = useStyles(styleSheets);
  const bookFonts = useBookFonts();
  const { first, second, paraphrase } = useVisibleCouplet(couplet);
  useAnnouncement(joinLabels(first, second, t('reader.paraphrase'), paraphrase));
  const words = listHardWords(useBook(), couplet, wordRef);
  return (
    <>
      {words.map((word) => (
        <HardWordRow key={word.wordRef.start} word={word} isEmphasized={word.wordRef === wordRef} />
      ))}
      <View accessible style={[styles.paraphrase, words.length > 0 && styles.divider]}>
        <AppText variant="caption" color="textSubtle">
          {t('reader.paraphrase')}
        </AppText>
        <AppText variant={bookFonts.meaning}>{paraphrase}</AppText>
      </View>
    </>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  paraphrase: { marginHorizontal: SPACING.sm },
  divider: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
