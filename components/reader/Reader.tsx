import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { PlayerBar } from '@/components/playback/PlayerBar';
import { useFixedSheetHeight } from '@/components/ui/FixedSheet';
import { MAX_SHEET_FRACTION } from '@/components/ui/Sheet';
import { useCoupletSelection } from '@/hooks/use-couplet-selection';
import { useFinishTimer } from '@/hooks/use-finish-timer';
import { useFollowPlayback } from '@/hooks/use-follow-playback';
import { usePoemPlayback } from '@/hooks/use-playback';
import { usePositionTracker } from '@/hooks/use-position-tracker';
import { useReaderHint } from '@/hooks/use-reader-hint';
import { useReaderScroll } from '@/hooks/use-reader-scroll';
import { useSectionEntry } from '@/hooks/use-section-entry';
import type { Poem } from '@/lib/book/book-package';
import { isPlaybackActive } from '@/lib/playback/playback-state';
import type { ReaderVisit } from '@/lib/reading/reader-visit';
import { createValueStore } from '@/lib/store/store';
import { SPACING } from '@/theme/tokens';
import { AppearanceSheet } from './AppearanceSheet';
import { CoupletList } from './CoupletList';
import { CoupletSheet, type OpenCouplet } from './CoupletSheet';
import { FollowButton } from './FollowButton';
import { ReaderFooter } from './ReaderFooter';
import { ReaderHeader } from './ReaderHeader';
import { ReaderHint } from './ReaderHint';
import { ScrollProgress } from './ScrollProgress';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';

/** The props are read on mount, so give each poem its own `key`. */
export function Reader({ poem, visit }: { poem: Poem; visit: ReaderVisit }): ReactNode {
  // Stores, so that a change renders only the components that select it.
  const [openCouplet] = useState(() => createValueStore<OpenCouplet | null>(null));
  const [footerHeight] = useState(() => createValueStore(0));
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const [isFollowing, setIsFollowing] = useState(!visit.lookup);
  const isSheetOpen = useStore(openCouplet, Boolean);
  const isPlaying = usePoemPlayback(poem.id, ({ status }) => isPlaybackActive(status));
  const sheetHeight = useFixedSheetHeight();
  const windowHeight = useWindowDimensions().height;
  const { isHintVisible, dismissHint } = useReaderHint();
  const startFollowing = (): void => setIsFollowing(true);
  const stopFollowing = (): void => setIsFollowing(false);
  const closeCouplet = (): void => openCouplet.replaceState(null);
  const selection = useCoupletSelection(() => {
    closeCouplet();
    stopFollowing();
  });
  const { range, clearSelection } = selection;
  const tracker = usePositionTracker(poem, visit);
  const { list, scrollToCouplet, revealCouplet, revealVerses } = useReaderScroll(
    visit,
    tracker,
    footerHeight,
    stopFollowing,
  );
  const hasNoOverlay = !isSheetOpen && !isAppearanceOpen && !range;

  useFollowPlayback(poem.id, isFollowing && hasNoOverlay, scrollToCouplet);
  // A recitation finishes its poem by ending.
  useFinishTimer(list, footerHeight, isAppearanceOpen || isPlaying, tracker.finishPoem);
  useSectionEntry(poem, visit);

  function showCouplet(nextCouplet: OpenCouplet): void {
    openCouplet.replaceState(nextCouplet);
    revealCouplet(nextCouplet.couplet.index, sheetHeight + SPACING.sm);
  }

  function openAppearance(): void {
    setIsAppearanceOpen(true);
    revealVerses(windowHeight * MAX_SHEET_FRACTION.clearBackdrop);
  }

  function followRecitation(recitedIndex: number): void {
    startFollowing();
    scrollToCouplet(recitedIndex);
  }

  /** A poem that was read to its end is recited from its start. */
  function getPlaybackStartIndex(): number {
    const coupletIndex = tracker.getCoupletIndex();
    return coupletIndex === poem.coupletIds.length - 1 ? 0 : coupletIndex;
  }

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
          <ReaderHeader poem={poem} list={list} onOpenAppearance={openAppearance} />
        )
      }
      footer={
        <ReaderFooter
          sheet={
            isSheetOpen && (
              <CoupletSheet
                openCouplet={openCouplet}
                onChange={showCouplet}
                onClose={closeCouplet}
              />
            )
          }
          onHeightChange={footerHeight.replaceState}
        >
          {range ? (
            <SelectionBar
              poem={poem}
              range={range}
              onPlay={startFollowing}
              onDone={clearSelection}
            />
          ) : (
            <PlayerBar poem={poem} getStartIndex={getPlaybackStartIndex} onPlay={startFollowing} />
          )}
        </ReaderFooter>
      }
      floating={
        hasNoOverlay && (
          <>
            {!isFollowing && <FollowButton poemId={poem.id} onFollow={followRecitation} />}
            {isHintVisible && <ReaderHint onDismiss={dismissHint} />}
          </>
        )
      }
      sheet={isAppearanceOpen && <AppearanceSheet onClose={() => setIsAppearanceOpen(false)} />}
    >
      <CoupletList
        poem={poem}
        listProps={list.listProps}
        selection={selection}
        lookupRange={visit.lookup?.range ?? null}
        openCouplet={openCouplet}
        onOpenCouplet={showCouplet}
        onNextPoem={tracker.finishPoem}
      />
      <ScrollProgress list={list} />
    </Screen>
  );
}
