import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { PlayerBar } from '@/components/playback/PlayerBar';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { useCoupletSelection } from '@/hooks/use-couplet-selection';
import { useReaderScroll } from '@/hooks/use-reader-scroll';
import { useTemporaryValue } from '@/hooks/use-temporary-value';
import type { Poem } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/reading/couplet-range';
import { createValueStore } from '@/lib/store/store';
import { AppearanceSheet } from './AppearanceSheet';
import { CoupletList } from './CoupletList';
import { FollowButton } from './FollowButton';
import { ReaderHeader } from './ReaderHeader';
import { ReaderHint } from './ReaderHint';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { type WordOccurrence, WordSheet } from './WordSheet';

const HIGHLIGHT_TIMEOUT_MS = 2500;

interface ReaderProps {
  poem: Poem;
  initialIndex: number | undefined;
  /** Highlighted briefly after opening. */
  initialRange: CoupletRange | null;
}

/** The props are read on mount, so give each poem its own `key`. */
export function Reader({ poem, initialIndex, initialRange }: ReaderProps): ReactNode {
  // A store, so that opening a word renders its own row and not the list.
  const [openWordStore] = useState(() => createValueStore<WordOccurrence | null>(null));
  const openWord = useStore(openWordStore);
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const [isFollowing, setIsFollowing] = useState(initialRange === null);
  const startFollowing = (): void => setIsFollowing(true);
  const stopFollowing = (): void => setIsFollowing(false);
  const selection = useCoupletSelection(stopFollowing);
  const scroll = useReaderScroll(poem.id, initialIndex, stopFollowing);
  const highlightedRange = useTemporaryValue(initialRange, HIGHLIGHT_TIMEOUT_MS);
  const { range, clearSelection } = selection;

  return (
    <Screen
      header={
        range ? (
          <SelectionHeader
            poem={poem}
            range={range}
            onSelectRange={selection.selectRange}
            onCancel={clearSelection}
          />
        ) : (
          <ReaderHeader poem={poem} onOpenAppearance={() => setIsAppearanceOpen(true)} />
        )
      }
      footer={
        range ? (
          <SelectionBar poem={poem} range={range} onPlay={startFollowing} onDone={clearSelection} />
        ) : (
          <PlayerBar poem={poem} onPlay={startFollowing} />
        )
      }
      floating={
        !range && (
          <FollowButton
            poemId={poem.id}
            isFollowing={isFollowing}
            onFollow={startFollowing}
            scrollToCouplet={scroll.scrollToRecitedCouplet}
          />
        )
      }
      sheet={
        openWord ? (
          <WordSheet {...openWord} onClose={() => openWordStore.replaceState(null)} />
        ) : (
          isAppearanceOpen && <AppearanceSheet onClose={() => setIsAppearanceOpen(false)} />
        )
      }
    >
      <ProgressLine progress={scroll.progress} />
      <CoupletList
        key={scroll.listKey}
        poem={poem}
        listProps={scroll.listProps}
        selection={selection}
        highlightedRange={range ? null : highlightedRange}
        openWordStore={openWordStore}
      />
      {!range && <ReaderHint />}
    </Screen>
  );
}
