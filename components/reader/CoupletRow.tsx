import { memo, type ReactNode } from 'react';
import {
  type AccessibilityActionEvent,
  type AccessibilityActionInfo,
  Pressable,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { selectRecitedIndex, usePoemPlayback } from '@/hooks/use-playback';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import type { Couplet, WordRef } from '@/lib/book/book-package';
import { COUPLET_MARGIN, type CoupletLayout } from '@/lib/reading/couplet-layout';
import { getSecondOffset, getSpanText, splitText } from '@/lib/reading/text-segments';
import type { ReadonlyStore } from '@/lib/store/store';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SIZE, SPACING } from '@/theme/tokens';
import { CoupletNumber } from './CoupletNumber';
import { Hemistich } from './Hemistich';
import type { WordOccurrence } from './WordSheet';

export interface CoupletHandlers {
  onPress(coupletIndex: number): void;
  onLongPress(coupletIndex: number): void;
  onNumberPress(coupletIndex: number): void;
  onWordPress(couplet: Couplet, wordRef: WordRef): void;
}

interface CoupletRowProps {
  couplet: Couplet;
  layout: CoupletLayout;
  isFavorite: boolean;
  isSelected: boolean;
  isSelecting: boolean;
  isHighlighted: boolean;
  openWordStore: ReadonlyStore<WordOccurrence | null>;
  handlers: CoupletHandlers;
}

// React Compiler does not memoize the elements that a list's renderItem returns.
export const CoupletRow = memo(function CoupletRow({
  couplet,
  layout,
  isFavorite,
  isSelected,
  isSelecting,
  isHighlighted,
  openWordStore,
  handlers,
}: CoupletRowProps): ReactNode {
  const styles = useStyles(styleSheets);
  const { poemId, index, first, second, wordRefs } = couplet;
  const isRecited = usePoemPlayback(poemId, (state) => selectRecitedIndex(state) === index);
  const openWordRef = useStore(openWordStore, (word) =>
    word?.couplet === couplet ? word.wordRef : null,
  );
  const isStacked = layout === 'stacked';

  const actions = isSelecting
    ? [{ name: 'select', label: t('selection.extend') }]
    : [...listWordActions(couplet), { name: 'select', label: t('selection.start') }];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const wordRef = wordRefs[Number(nativeEvent.actionName)];
    if (wordRef) handlers.onWordPress(couplet, wordRef);
    else handlers.onNumberPress(index);
  }

  const wordProps = {
    openWordRef,
    onWordPress: (wordRef: WordRef) => handlers.onWordPress(couplet, wordRef),
    onWordLongPress: () => handlers.onLongPress(index),
  };
  const firstHemistich = (
    <Hemistich
      segments={splitText(first, wordRefs)}
      style={!isStacked && styles.column}
      {...wordProps}
    />
  );
  const secondHemistich = (
    <Hemistich
      segments={splitText(second, wordRefs, getSecondOffset(couplet))}
      style={isStacked ? styles.stackedSecond : styles.column}
      {...wordProps}
    />
  );
  const coupletNumber = (
    <CoupletNumber
      coupletIndex={index}
      isFavorite={isFavorite}
      isStacked={isStacked}
      onPress={() => handlers.onNumberPress(index)}
    />
  );

  return (
    <Pressable
      role="listitem"
      aria-label={joinLabels(
        formatCoupletNumber(index),
        first,
        second,
        isFavorite && t('favorites.saved'),
        isRecited && t('playback.reciting'),
      )}
      aria-selected={isSelected}
      accessibilityActions={actions}
      onAccessibilityAction={handleAction}
      onPress={() => handlers.onPress(index)}
      onLongPress={() => handlers.onLongPress(index)}
      style={[styles.row, (isSelected || isHighlighted || isRecited) && styles.highlighted]}
    >
      {isSelected && <View style={styles.selectionBorder} />}
      {isStacked ? (
        <>
          {coupletNumber}
          <View style={styles.stack}>
            {firstHemistich}
            {secondHemistich}
          </View>
        </>
      ) : (
        <>
          {firstHemistich}
          {coupletNumber}
          {secondHemistich}
        </>
      )}
    </Pressable>
  );
});

/** VoiceOver identifies an action by its label, so a repeated word is numbered. */
function listWordActions(couplet: Couplet): AccessibilityActionInfo[] {
  const words = couplet.wordRefs.map((wordRef) => getSpanText(couplet, wordRef));
  return words.map((word, wordIndex) => {
    const number = words.slice(0, wordIndex + 1).filter((other) => other === word).length;
    const labelKey = number === 1 ? 'reader.wordMeaning' : 'reader.repeatedWordMeaning';
    return { name: String(wordIndex), label: t(labelKey, { word, number }) };
  });
}

const styleSheets = createStyleSheets((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: COUPLET_MARGIN,
    paddingVertical: SPACING.sm,
  },
  highlighted: { backgroundColor: colors.highlight },
  selectionBorder: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  column: { flex: 1, textAlign: 'center' },
  stack: { flex: 1, paddingEnd: SPACING.xl },
  stackedSecond: { alignSelf: 'flex-end' },
}));
