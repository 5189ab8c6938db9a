import { memo, type ReactNode } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  Pressable,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { usePressFilter } from '@/contexts/PressContext';
import { usePoemPlayback } from '@/hooks/use-playback';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import type { Couplet, WordRef } from '@/lib/book/book-package';
import { selectRecitedIndex } from '@/lib/playback/playback-state';
import { COUPLET_MARGIN, type CoupletLayout } from '@/lib/reading/couplet-layout';
import { splitVerseRuns } from '@/lib/reading/verse-runs';
import type { ReadonlyStore } from '@/lib/store/store';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SIZE, SPACING } from '@/theme/tokens';
import { CoupletMeanings } from './CoupletMeanings';
import { CoupletNumber } from './CoupletNumber';
import type { OpenCouplet } from './CoupletSheet';
import { Hemistich } from './Hemistich';

const READING_ACTIONS = [
  { name: 'activate', label: t('reader.paraphrase') },
  { name: 'select', label: t('selection.start') },
];
const SELECTING_ACTIONS = [{ name: 'activate', label: t('selection.extend') }];

export interface CoupletHandlers {
  onPress(couplet: Couplet, wordRef: WordRef | null): void;
  onLongPress(coupletIndex: number): void;
  onNumberPress(coupletIndex: number): void;
}

interface CoupletRowProps {
  couplet: Couplet;
  layout: CoupletLayout;
  isFavorite: boolean;
  isSelected: boolean;
  isSelecting: boolean;
  isHighlighted: boolean;
  openCouplet: ReadonlyStore<OpenCouplet | null>;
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
  openCouplet,
  handlers,
}: CoupletRowProps): ReactNode {
  const styles = useStyles(styleSheets);
  const { id, poemId, index, first, second } = couplet;
  const acceptPress = usePressFilter(`${id}:${isSelecting}`);
  const isRecited = usePoemPlayback(poemId, (state) => selectRecitedIndex(state) === index);
  const openState = useStore(openCouplet, (state) => (state?.couplet === couplet ? state : null));
  const [firstRuns, secondRuns] = splitVerseRuns(couplet);
  const isStacked = layout !== 'sideBySide';
  const hasMeanings = layout === 'withMeanings';

  function handlePress(event: GestureResponderEvent, wordRef: WordRef | null = null): void {
    if (acceptPress(event)) handlers.onPress(couplet, wordRef);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'select') handlers.onNumberPress(index);
    else handlers.onPress(couplet, null);
  }

  const pressProps = { onPress: handlePress, onLongPress: () => handlers.onLongPress(index) };
  const hemistichProps = { ...pressProps, isLarge: hasMeanings, openWordRef: openState?.wordRef };
  const coupletNumber = (
    <CoupletNumber
      coupletIndex={index}
      isFavorite={isFavorite}
      isStacked={isStacked}
      onPress={(event) => acceptPress(event) && handlers.onNumberPress(index)}
      onLongPress={pressProps.onLongPress}
    />
  );

  return (
    <View
      style={[
        hasMeanings && styles.divider,
        (isHighlighted || isRecited || openState) && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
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
        accessibilityActions={isSelecting ? SELECTING_ACTIONS : READING_ACTIONS}
        onAccessibilityAction={handleAction}
        // Without it, VoiceOver taps the row's center, which is the number.
        onAccessibilityTap={() => handlers.onPress(couplet, null)}
        style={styles.verse}
        {...pressProps}
      >
        {isStacked ? (
          <>
            {coupletNumber}
            <View style={styles.stack}>
              <Hemistich runs={firstRuns} {...hemistichProps} />
              <Hemistich runs={secondRuns} style={styles.stackedSecond} {...hemistichProps} />
            </View>
          </>
        ) : (
          <>
            <Hemistich runs={firstRuns} style={styles.column} {...hemistichProps} />
            {coupletNumber}
            <Hemistich runs={secondRuns} style={styles.column} {...hemistichProps} />
          </>
        )}
      </Pressable>
      {hasMeanings && <CoupletMeanings couplet={couplet} {...pressProps} />}
      {isSelected && <View style={styles.selectionBorder} />}
    </View>
  );
});

const styleSheets = createStyleSheets((colors) => ({
  verse: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: COUPLET_MARGIN,
    paddingVertical: SPACING.sm,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.divider },
  highlighted: { backgroundColor: colors.highlight },
  selected: { backgroundColor: colors.selection },
  selectionBorder: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: 3,
    backgroundColor: colors.success,
  },
  column: { flex: 1, justifyContent: 'center' },
  stack: { flex: 1, maxWidth: SIZE.maxStackedWidth, gap: SPACING.xs, paddingEnd: SPACING.md },
  stackedSecond: { justifyContent: 'flex-end' },
}));
