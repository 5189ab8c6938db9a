import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBook } from '@/contexts/BookContext';
import {
  type GlossaryRow,
  insertLetterHeadings,
  isLetterHeading,
} from '@/lib/glossary/letter-rows';
import { EntryList } from './EntryList';
import { LetterStrip } from './LetterStrip';

export function AlphabeticalList(): ReactNode {
  const { glossEntries } = useBook();
  const listRef = useRef<FlashListRef<GlossaryRow>>(null);
  const [currentLetter, setCurrentLetter] = useState(glossEntries[0]?.letter ?? '');
  // scrollToIndex misses its target among thousands of unmeasured rows, so a jump mounts a new list.
  const [jump, setJump] = useState({ key: 0, rowIndex: 0 });
  // A fast drag skips the lists of the letters that it passes.
  const deferredJump = useDeferredValue(jump);
  const rows = insertLetterHeadings(glossEntries);

  function jumpToLetter(letter: string): void {
    setCurrentLetter(letter);
    setJump(({ key }) => ({ key: key + 1, rowIndex: rows.indexOf(letter) }));
  }

  /** A letter stays current while any of its rows is visible: the last ones cannot reach the top. */
  function updateCurrentLetter(): void {
    if (!listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    const visibleLetters = rows
      .slice(startIndex, endIndex + 1)
      .map((row) => (isLetterHeading(row) ? row : row.letter));
    setCurrentLetter((letter) =>
      visibleLetters.includes(letter) ? letter : (visibleLetters[0] ?? letter),
    );
  }

  return (
    <View style={styles.container}>
      <EntryList
        key={deferredJump.key}
        ref={listRef}
        rows={rows}
        initialScrollIndex={deferredJump.rowIndex}
        maintainsScrollPosition
        onScroll={updateCurrentLetter}
      />
      <LetterStrip
        letters={rows.filter(isLetterHeading)}
        currentLetter={currentLetter}
        onSelect={jumpToLetter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
});
