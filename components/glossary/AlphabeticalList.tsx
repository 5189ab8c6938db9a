import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBook } from '@/contexts/BookContext';
import { useListScroll } from '@/hooks/use-list-scroll';
import {
  type GlossaryRow,
  groupSenses,
  insertLetterHeadings,
  isLetterHeading,
} from '@/lib/glossary/letter-rows';
import { EntryList } from './EntryList';
import { LetterStrip } from './LetterStrip';

export function AlphabeticalList(): ReactNode {
  const { glossEntries } = useBook();
  const [currentLetter, setCurrentLetter] = useState(glossEntries[0]?.letter ?? '');
  // FlashList updates the offsets of only the next 250 rows, so each request mounts a new list.
  const [scrollRequest, setScrollRequest] = useState({ key: 0, rowIndex: 0 });
  // A fast drag skips the lists of the letters that it passes.
  const deferredRequest = useDeferredValue(scrollRequest);
  const rows = insertLetterHeadings(groupSenses(glossEntries));

  function scrollToLetter(letter: string): void {
    setCurrentLetter(letter);
    setScrollRequest(({ key }) => ({ key: key + 1, rowIndex: rows.indexOf(letter) }));
  }

  return (
    <View style={styles.container}>
      <LetterList
        key={deferredRequest.key}
        rows={rows}
        initialIndex={deferredRequest.rowIndex}
        onLetterChange={setCurrentLetter}
      />
      <LetterStrip
        letters={rows.filter(isLetterHeading)}
        currentLetter={currentLetter}
        onSelect={scrollToLetter}
      />
    </View>
  );
}

interface LetterListProps {
  rows: GlossaryRow[];
  initialIndex: number;
  /** Called with the letter of the top row when the user scrolls. */
  onLetterChange(letter: string): void;
}

function LetterList({ rows, initialIndex, onLetterChange }: LetterListProps): ReactNode {
  const list = useListScroll<GlossaryRow>({ index: initialIndex, topMargin: 0 });

  const handleUserScroll = useEffectEvent(() => {
    const row = rows[list.getTopIndex()];
    if (row) onLetterChange(isLetterHeading(row) ? row : row[0].letter);
  });

  useEffect(() => list.subscribe((source) => source === 'user' && handleUserScroll()), [list]);

  return <EntryList {...list.listProps} rows={rows} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
});
